import { hash } from "node:crypto";
import { walletColors } from "@banquette/domain/booking/walletColors";
import { LOCALES, type Language } from "@banquette/domain/language";
import type { Booking } from "@banquette/domain/model/booking";
import { addressOf, type VenueEvent } from "@banquette/domain/model/event";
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
    new Intl.DateTimeFormat(LOCALES[language], { ...options, timeZone: venue.timezone }).format;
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

  const branding = {
    ...walletColors(venue),
    organizationName: venue.name,
    logoText: venue.name,
    description: words.description,
  };
  const fields = {
    header: [field("table", booking.tableLabel)],
    primary: [field("event", event.title)],
    secondary: [field("date", day(start)), field("hours", `${time(start)} – ${time(end)}`)],
    auxiliary: [field("guest", booking.guestName), field("partySize", booking.partySize)],
    back: [
      backField("address", addressOf(event, venue)),
      ...(booking.request ? [backField("request", booking.request)] : []),
      backField("changes", words.changesText),
    ],
  };
  // Wallet turns down a serial number that it holds, so it follows all that the pass shows.
  const version = hash("sha256", JSON.stringify([branding, fields, booking.entryCode, start, end]));

  const pass = new PKPass(images, signer.certificates, {
    ...signer.identifiers,
    ...branding,
    serialNumber: `${booking.id}.${version.slice(0, 16)}`,
  });
  pass.type = "eventTicket";
  pass.headerFields.push(...fields.header);
  pass.primaryFields.push(...fields.primary);
  pass.secondaryFields.push(...fields.secondary);
  pass.auxiliaryFields.push(...fields.auxiliary);
  pass.backFields.push(...fields.back);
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
