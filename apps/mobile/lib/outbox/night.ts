import type { Booking } from "@banquette/domain/model/booking";
import type { VenueEvent } from "@banquette/domain/model/event";
import type { MenuItem } from "@banquette/domain/model/menuItem";
import type { Order } from "@banquette/domain/model/order";

/** What a staff phone knows of its shift's event. What its role does not need is empty. */
export interface Night {
  event: VenueEvent | null;
  bookings: Booking[];
  orders: Order[];
  menuItems: MenuItem[];
}
