import { omit } from "es-toolkit/object/omit";
import { remove, save, type Write } from "../commands/decision";
import type { Booking } from "../model/booking";
import type { Documents } from "../model/collections";

/** Reads the same in every language, and keeps a row in a guest list from looking broken. */
const NO_NAME = "—";

type Kind = "orders" | "payments" | "waiterCalls" | "conflicts" | "staffNotes";
type Records = { [Name in Kind]: Documents[Name][] };

/** A party's night with the person taken out of it. Every amount and count stays. */
export const anonymise = (booking: Booking, records: Records): Write[] => [
  save("bookings", { ...booking, guestId: null, guestName: NO_NAME, guestPhone: "", request: "" }),
  ...records.orders.map((order) =>
    save("orders", {
      ...order,
      guestId: null,
      note: "",
      createdBy: order.createdBy === booking.guestId ? "" : order.createdBy,
    }),
  ),
  ...records.payments.map((payment) => save("payments", { ...payment, guestId: null })),
  ...records.waiterCalls.map((call) => save("waiterCalls", { ...call, guestId: null })),
  ...records.staffNotes.map(({ id }) => remove("staffNotes", id)),
  ...records.conflicts.map(({ command, ...conflict }) =>
    save("conflicts", { ...conflict, command: { ...omit(command, ["note"]), type: command.type } }),
  ),
];
