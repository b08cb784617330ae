import type { VenueEvent } from "../model/event";
import type { MenuItem } from "../model/menuItem";
import { DAY } from "../time";

/** A phone may have loaded its menu this long before the doors opened. */
const QUOTE_WINDOW = DAY;
/** Longer than any order waits on a phone. */
const HISTORY_KEPT = 30 * DAY;

export function withPrice(item: MenuItem, priceCents: number, now: number): MenuItem {
  if (priceCents === item.priceCents) return item;
  const kept = item.pastPrices.filter(
    (past) => past.priceCents !== item.priceCents && now - past.replacedAt < HISTORY_KEPT,
  );
  const replaced = { priceCents: item.priceCents, replacedAt: now };
  return { ...item, priceCents, pastPrices: [...kept, replaced] };
}

/** Whether a waiter's phone could have shown this price on the event's night. */
export function wasQuotable(item: MenuItem, priceCents: number, event: VenueEvent, now: number) {
  const since = Math.min(event.startsAt, now) - QUOTE_WINDOW;
  return item.pastPrices.some((past) => past.priceCents === priceCents && past.replacedAt >= since);
}
