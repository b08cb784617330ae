import { walletColors } from "@banquette/domain/booking/walletColors";
import type { Language } from "@banquette/domain/language";
import type { Booking } from "@banquette/domain/model/booking";
import type { VenueEvent } from "@banquette/domain/model/event";
import type { Venue } from "@banquette/domain/model/venue";
import { passWords } from "./passWords";
import type { Signer } from "./signer";

interface Content {
  booking: Booking;
  event: VenueEvent;
  venue: Venue;
  language: Language;
  images: Record<string, Buffer>;
}

/** A `.pkpass` archive. The library is loaded here, so that no other function waits for it. */
export async function signPass(content: Content, signer: Signer) {
  const { PKPass } = await import("passkit-generator");
  const { booking, event, venue, language, images } = content;
  const words = passWords[language];
  const [start, end] = [new Date(event.startsAt), new Date(event.endsAt)];
  // Wallet would show a date field in the phone's time zone, so times go in as text.
  const format = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(words.locale, { ...options, timeZone: venue.timezone }).format;
  const day = format({ weekday: "short", day: "numeric", month: "short", year: "numeric" });
  const time = format({ timeStyle: "short" });
  // `value` is plain text. With no detectors, Wallet makes no links of what people typed.
  const field = (key: keyof typeof words, value: string | number) => ({
    key,
    label: words[key],
    value,
  });
  const backField = (key: keyof typeof words, value: string) => ({
    ...field(key, value),
    dataDetectorTypes: [],
  });

  const pass = new PKPass(images, signer.certificates, {
    ...signer.identifiers,
    ...walletColors(venue),
    // Wallet turns down a serial number that it holds, so a changed booking needs a new one.
    serialNumber: [booking.id, booking.tableId, booking.partySize, +start, +end].join("."),
    organizationName: venue.name,
    logoText: venue.name,
    description: words.description,
  });
  pass.type = "eventTicket";
  pass.headerFields.push(field("table", booking.tableLabel));
  pass.primaryFields.push(field("event", event.title));
  pass.secondaryFields.push(
    field("date", day(start)),
    field("hours", `${time(start)} – ${time(end)}`),
  );
  pass.auxiliaryFields.push(
    field("guest", booking.guestName),
    field("partySize", booking.partySize),
  );
  pass.backFields.push(
    backField("address", event.address || venue.address),
    ...(booking.request ? [backField("request", booking.request)] : []),
    backField("changes", words.changesText),
  );
  pass.setBarcodes({
    format: "PKBarcodeFormatQR",
    message: booking.entryCode,
    messageEncoding: "iso-8859-1",
    altText: booking.entryCode,
  });
  // iOS 18 reads the interval, and earlier releases the single date.
  pass.setRelevantDates([{ startDate: start, endDate: end }]);
  pass.setRelevantDate(start);
  pass.setExpirationDate(end);
  return pass.getAsBuffer();
}
