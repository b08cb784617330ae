import type { VenueEvent } from "@banquette/domain/model/event";
import { memoize } from "es-toolkit/function/memoize";

/** Amounts in the device's own number format. Formatters are slow to build, so they are kept. */
export const moneyFormat = memoize((locale: string) => {
  const euros = (options?: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, { style: "currency", currency: "EUR", ...options });
  const exact = euros();
  const whole = euros({ minimumFractionDigits: 0, maximumFractionDigits: 0 });
  const bare = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 2,
    useGrouping: false,
    numberingSystem: "latn",
  });
  return {
    exact: (cents: number) => exact.format(cents / 100),
    /** Without the cents when there are none: for prices on a tile, never for a bill. */
    short: (cents: number) => (cents % 100 === 0 ? whole : exact).format(cents / 100),
    decimalMark: bare.format(0).includes(",") ? ("," as const) : ("." as const),
    /** As it would be typed into a field. */
    typed: (cents: number) => bare.format(cents / 100),
  };
});

const UNBREAKABLE_DASH = "\u00A0–\u2060\u00A0";

const dateFormats = memoize((key: string) => {
  const [locale, timeZone] = key.split(" ");
  const format = (options: Intl.DateTimeFormatOptions) => {
    let formatter: Intl.DateTimeFormat | undefined;
    return (at: number) =>
      (formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone })).format(at);
  };
  const time = format({ hour: "2-digit", minute: "2-digit", hourCycle: "h23" });
  return {
    time,
    day: format({ weekday: "short", day: "numeric", month: "short" }),
    longDay: format({ weekday: "long", day: "numeric", month: "long" }),
    hours: (event: Pick<VenueEvent, "startsAt" | "endsAt">) =>
      time(event.startsAt) + UNBREAKABLE_DASH + time(event.endsAt),
  };
});

/** Dates and times as a venue's own clock shows them, wherever the phone is. */
export const timeFormat = (locale: string, timeZone?: string) =>
  dateFormats(timeZone ? `${locale} ${timeZone}` : locale);

/** Minutes and seconds, as a stopwatch shows them. */
export function stopwatch(milliseconds: number) {
  const seconds = Math.max(0, Math.ceil(milliseconds / 1_000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export const initialsOf = (name: string) =>
  (name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [])
    .slice(0, 2)
    .map(([first]) => first)
    .join("")
    .toUpperCase();
