import type { VenueEvent } from "@banquette/domain/model/event";
import type { Area, TableCategory } from "@banquette/domain/model/floor";
import type { MenuTab } from "@banquette/domain/model/menuItem";
import type { Venue } from "@banquette/domain/model/venue";

export const CREW_ROLES = ["door", "waiter", "bar"] as const;
export type CrewRole = (typeof CREW_ROLES)[number];

type TableRow = [label: string, seats: number, minSpendEuros: number, x: number, y: number];

export interface Billing extends Pick<VenueEvent, "title" | "description" | "coverUrl"> {
  /** The first guest of `logins.json` has a table on this night. */
  withTestGuest?: true;
}

export interface DemoVenue {
  venue: Venue;
  areas: Omit<Area, "id" | "venueId">[];
  tables: Record<TableCategory, TableRow[]>;
  /** Prices in euros, by tab, section and name. */
  menu: Record<MenuTab, Record<string, Record<string, number>>>;
  soldOut: string[];
  /** They work the demo nights, so that a test login keeps the shift and nickname it chose. */
  crew: Record<CrewRole, { displayName: string; nickname: string }>;
  programme: { finished?: Billing; running: Billing; soon: Billing; weekends: Billing[] };
}
