import { sortBy, sumBy } from "es-toolkit";
import { expect } from "vitest";
import { disagreement } from "@/lib/outbox/entry";

const RECORDED_IN = {
  scanEntry: "entries",
  recordReentry: "entries",
  placeOrder: "orders",
  recordPayment: "payments",
};
const byId = (docs) => sortBy(docs, ["id"]);

/** At any instant, a phone shows no more than the server has plus what it has yet to send. */
export function auditScreen(phone, server) {
  for (const shown of phone.night.bookings) {
    const stored = server.docs.bookings.find(({ id }) => id === shown.id);
    const unrecorded = phone.entries.filter(
      ({ command, reply }) =>
        command.bookingId === shown.id && !reply && !stored.recentCommandIds.includes(command.id),
    );
    const paidAtMost =
      stored.paidCents + sumBy(unrecorded, ({ command }) => command.amountCents ?? 0);
    const spentAtMost =
      stored.spendCents +
      sumBy(
        unrecorded.flatMap(({ command }) => command.lines ?? []),
        (line) => line.qty * line.priceCents,
      );
    const admissions = new Set(shown.admissions.map(({ id }) => id));
    if (
      shown.paidCents > paidAtMost ||
      shown.spendCents > spentAtMost ||
      admissions.size < shown.admissions.length
    ) {
      throw new Error(`A phone counts something twice at table ${shown.tableLabel}.`);
    }
  }
}

/** Once everything has synced, the server holds exactly what the screens said. */
export async function auditNight(club, world, told) {
  const [bookings, entries, orders, payments, conflicts] = await Promise.all(
    ["bookings", "entries", "orders", "payments", "conflicts"].map(club.all),
  );
  const records = {
    entries: entries.filter(({ undoneAt }) => undoneAt === null),
    orders,
    payments,
  };

  for (const [id, { type, accepted }] of told) {
    const filed = conflicts.some(
      (conflict) => conflict.id === id && !conflict.applied && !conflict.settledAt,
    );
    const recorded = RECORDED_IN[type]
      ? records[RECORDED_IN[type]].some((record) => record.id === id)
      : await club.get("receipts", id).then(
          ({ reply }) => reply.ok,
          () => false,
        );
    expect(
      Number(recorded) + Number(filed),
      `${type} that its screen ${accepted ? "accepted" : "refused"}`,
    ).toBe(Number(accepted));
  }

  for (const booking of bookings) {
    const own = (docs) => docs.filter(({ bookingId }) => bookingId === booking.id);
    const admitted = own(records.entries).filter(({ reentry }) => !reentry).length;
    expect(booking).toMatchObject({
      spendCents: sumBy(own(orders), (order) => order.totalCents),
      paidCents: sumBy(own(payments), (payment) => payment.amountCents),
      entriesCount: Math.min(booking.partySize, admitted),
    });
  }

  for (const phone of world.phones) {
    expect(byId(phone.night.bookings)).toEqual(byId(bookings));
    expect(byId(phone.night.orders)).toEqual(byId(orders));
    expect(phone.entries.filter((entry) => !disagreement(entry))).toEqual([]);
    expect(conflicts.map(({ id }) => id)).toEqual(
      expect.arrayContaining(phone.entries.map(({ command }) => command.id)),
    );
  }
  return { conflicts: conflicts.length };
}
