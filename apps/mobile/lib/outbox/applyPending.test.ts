import { randomUUID } from "node:crypto";
import { aBooking, anEvent, aStaffMember, DOORS_OPEN } from "@banquette/domain/test/builders";
import { applyPending } from "./applyPending";
import { outboxCommandSchema } from "./commands";

const waiter = aStaffMember("waiter");
const owing = aBooking({ spendCents: 9_000 });
const command = outboxCommandSchema.parse({
  type: "recordPayment",
  id: randomUUID(),
  madeAt: DOORS_OPEN,
  bookingId: owing.id,
  method: "card",
  amountCents: 5_000,
});

function shownAmong(...bookings) {
  const night = { event: anEvent(), bookings, orders: [], menuItems: [] };
  return applyPending(night, [{ command, reply: null }], waiter).bookings[0];
}

test("a table with a pending action stays the same object while another table changes", () => {
  const shown = shownAmong(owing, aBooking({ id: "other" }));
  expect(shown.paidCents).toBe(5_000);
  expect(shownAmong(owing, aBooking({ id: "other", entriesCount: 1 }))).toBe(shown);
});

test("a pending action is worked out again when its own table changes", () => {
  shownAmong(owing);
  expect(shownAmong({ ...owing, paidCents: 1_000 }).paidCents).toBe(6_000);
});
