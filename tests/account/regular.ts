import { DAY } from "@banquette/domain/time";
import { confirmBooking } from "@banquette/functions/notices/confirmBooking";
import { lineOf } from "../support/club";
import { newClub } from "../support/server";

/** A guest with something in every collection: an unpaid table tonight and another next week. */
export async function aRegular() {
  const club = await newClub();
  const { db } = club.dependencies;
  const { guest, booking } = await club.seat(
    { request: "cake for Maud" },
    { displayName: "Odile Habituée", phone: "+33 6 39 98 77 77" },
  );
  const [{ email }, waiter] = await Promise.all([guest.createLogin(), club.staff("waiter")]);
  const bookingId = booking.id;
  const order = { bookingId, lines: [lineOf(club.menu.lager)], note: "nut allergy" };
  await guest.does("placeOrder", order);
  await guest.does("callWaiter", { bookingId });
  const mispriced = [{ ...lineOf(club.menu.lager), priceCents: 1 }];
  await waiter.does("placeOrder", { ...order, lines: mispriced, happened: true });
  await waiter.does("addStaffNote", { bookingId, text: "cake for Maud is in the fridge" });
  await confirmBooking(club.dependencies, booking);
  await db.doc(`profiles/${guest.id}/devices/phone`).set({ token: "push-token" });
  await db.doc(`profiles/${guest.id}/usage/batch`).set({ events: ["screen:/profile"] });

  const nextWeek = await club.addEvent({ startsAt: Date.now() + 7 * DAY });
  const upcomingId = await guest.does("bookTable", {
    eventId: nextWeek.id,
    tableId: club.tables.T1.id,
    partySize: 2,
  });
  const pay = () => waiter.does("recordPayment", { bookingId, method: "card", amountCents: 1_600 });
  async function leave() {
    await pay();
    await waiter.does("closeBooking", { bookingId });
  }
  return { club, guest, email, waiter, bookingId, upcomingId, nextWeek, pay, leave };
}
