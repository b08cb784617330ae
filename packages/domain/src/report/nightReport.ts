import { groupBy } from "es-toolkit/array/groupBy";
import { sortBy } from "es-toolkit/array/sortBy";
import { sumBy } from "es-toolkit/math/sumBy";
import { headcount } from "../door/admissions";
import { hasEnded } from "../events/schedule";
import type { Booking } from "../model/booking";
import type { CashUp } from "../model/cashUp";
import type { Conflict } from "../model/conflict";
import type { Correction } from "../model/correction";
import type { VenueEvent } from "../model/event";
import type { Order } from "../model/order";
import type { Payment } from "../model/payment";
import type { Shift } from "../model/shift";
import { amountDue, chargeOf, linesTotal, standingLines } from "../service/ledger";
import { uncounted } from "../shift/drawer";
import { HOUR } from "../time";
import { ledgerTotals } from "./ledgerTotals";

interface NightRecords {
  event: VenueEvent;
  bookings: Booking[];
  orders: Order[];
  payments: Payment[];
  shifts: Shift[];
  cashUps: CashUp[];
  corrections: Correction[];
  conflicts: Conflict[];
}

const hourOf = (at: number) => at - (at % HOUR);

/** Every hour of the event, and any other in which something was recorded. */
function byHour(event: VenueEvent, bookings: Booking[], sales: Order[]) {
  const hours = new Map<number, { startsAt: number; arrivals: number; salesCents: number }>();
  function hourAt(at: number) {
    const hour = hours.get(hourOf(at)) ?? { startsAt: hourOf(at), arrivals: 0, salesCents: 0 };
    hours.set(hour.startsAt, hour);
    return hour;
  }
  for (let at = hourOf(event.startsAt); at < event.endsAt; at += HOUR) hourAt(at);
  for (const { admissions, entriesCount } of bookings) {
    for (const { createdAt } of admissions.slice(0, entriesCount)) hourAt(createdAt).arrivals++;
  }
  for (const order of sales) hourAt(order.createdAt).salesCents += chargeOf(order);
  return [...hours.values()].sort((a, b) => a.startsAt - b.startsAt);
}

const itemsSold = (sales: Order[]) =>
  Object.entries(groupBy(sales.flatMap(standingLines), (line) => line.menuItemId))
    .map(([id, lines]) => ({
      id,
      name: lines[0]?.name ?? "",
      qty: sumBy(lines, (line) => line.qty),
      totalCents: linesTotal(lines),
    }))
    .sort((a, b) => b.totalCents - a.totalCents);

const drawers = (records: NightRecords) =>
  Object.entries(groupBy(records.shifts, (shift) => shift.staffId)).map(([id, shifts]) => ({
    id,
    nickname: [...new Set(shifts.map((shift) => shift.nickname))].join(" / "),
    onShift: shifts.some((shift) => shift.endedAt === null),
    cashUps: records.cashUps.filter((cashUp) => cashUp.staffId === id),
    uncounted: uncounted(id, records),
  }));

export function nightReport(records: NightRecords, now: number) {
  const { event, bookings } = records;
  const sales = records.orders.filter((order) => order.kind === "sale");
  const neverCame = (booking: Booking) =>
    booking.status === "confirmed" && booking.spendCents === 0 && hasEnded(event, now);
  const noShows = bookings.filter((booking) => booking.noShow || neverCame(booking));
  const { entered, booked } = headcount(bookings);

  return {
    event,
    ended: hasEnded(event, now),
    provisional: records.shifts.some((shift) => shift.endedAt === null),
    entered,
    // The door stops expecting a released no-show, but they had booked.
    booked: booked + sumBy(bookings, (booking) => (booking.noShow ? booking.partySize : 0)),
    noShows: noShows.length,
    totals: ledgerTotals(records),
    hours: byHour(event, bookings, sales),
    items: itemsSold(sales),
    tables: bookings
      .filter(
        (booking) =>
          booking.status !== "cancelled" || booking.spendCents !== 0 || booking.paidCents !== 0,
      )
      .sort((a, b) => b.spendCents - a.spendCents),
    openBills: bookings.filter((booking) => amountDue(booking) !== 0),
    corrections: sortBy(records.corrections, ["createdAt"]).map((correction) =>
      correction.kind === "comp" && correction.amountCents < 0
        ? { ...correction, kind: "reversedComp" as const, amountCents: -correction.amountCents }
        : correction,
    ),
    conflicts: sortBy(records.conflicts, ["createdAt"]),
    drawers: drawers(records).sort((a, b) => a.nickname.localeCompare(b.nickname)),
  };
}

export type NightReport = ReturnType<typeof nightReport>;
