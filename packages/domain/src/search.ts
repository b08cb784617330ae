import { deburr } from "es-toolkit/string/deburr";

/** Text as it is compared: no case, accents or apostrophes, and one kind of dash. */
export const fold = (text: string) =>
  deburr(text)
    .toLowerCase()
    .replace(/['‘’]/g, "")
    .replace(/[\u2010-\u2015]/g, "-");

/** A test for text that holds every word of the query, in any order. */
export function textMatcher(query: string): (text: string) => boolean {
  const words = fold(query).split(/[\s-]+/);
  return (text) => {
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}

const LOOKS_LIKE_PHONE = /^[\d\s+().-]+$/;
const digitsOf = (phone: string) => phone.replace("(0)", "").replace(/\D/g, "");

/** A test for a booking by its guest's name, its table or the phone number as people say it. */
export function guestMatcher(query: string) {
  const matchesText = textMatcher(query);
  // Numbers are stored with their country code, and said with a leading 0 in its place.
  const digits = LOOKS_LIKE_PHONE.test(query) ? digitsOf(query).replace(/^0+/, "") : null;
  return (booking: { guestName: string; guestPhone: string; tableLabel: string }) =>
    matchesText(`${booking.guestName} ${booking.tableLabel}`) ||
    (digits !== null && digitsOf(booking.guestPhone).includes(digits));
}
