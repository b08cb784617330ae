import { LOCALES } from "@banquette/domain/language";
import { isLive, type Booking } from "@banquette/domain/model/booking";
import { addressOf, type VenueEvent } from "@banquette/domain/model/event";
import type { NoticeKind } from "@banquette/domain/model/notice";
import type { Profile } from "@banquette/domain/model/profile";
import type { Venue } from "@banquette/domain/model/venue";
import { compact } from "es-toolkit";
import type { Mail } from "../mail/mailer";
import { noticeWords } from "./noticeWords";

interface Subjects {
  guest: Profile;
  booking: Booking;
  event: VenueEvent;
  venue: Venue;
}

/** In the guest's language and the venue's time zone. */
export function noticeMail(
  kind: NoticeKind,
  { guest, booking, event, venue }: Subjects,
): Omit<Mail, "to"> {
  const { greeting, labels, kinds } = noticeWords[guest.language];
  const locale = LOCALES[guest.language];
  const euros = new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" });
  const { subject, news } = kinds[kind]({
    venue: venue.name,
    event: event.title,
    table: booking.tableLabel,
    start: new Date(event.startsAt).toLocaleString(locale, {
      dateStyle: "full",
      timeStyle: "short",
      timeZone: venue.timezone,
    }),
  });
  const details = compact([
    `${labels.address} ${addressOf(event, venue)}`,
    `${labels.party} ${booking.partySize}`,
    booking.minSpendCents && `${labels.minimum} ${euros.format(booking.minSpendCents / 100)}`,
    booking.request && `${labels.request} ${booking.request}`,
  ]);
  const paragraphs = compact([
    greeting(guest.displayName),
    news,
    isLive(booking) && details.join("\n"),
    venue.phone && `${labels.phone} ${venue.phone}`,
  ]);
  return { subject, text: paragraphs.join("\n\n") };
}
