import { uniq } from "es-toolkit/array/uniq";
import { textMatcher } from "../../search";

const within = (area: string, places: string) =>
  places.split(/\s+/).map((place) => `${area}/${place}`);

/** Where bills are in euros, and next door. Phones cannot list the zones that they know. */
const SUGGESTED = [
  ...within(
    "Europe",
    `Amsterdam Andorra Athens Belgrade Berlin Bratislava Brussels Bucharest Budapest Copenhagen
    Dublin Helsinki Lisbon Ljubljana London Luxembourg Madrid Malta Monaco Oslo Paris Podgorica
    Prague Riga Rome Sofia Stockholm Tallinn Vienna Vilnius Warsaw Zagreb Zurich`,
  ),
  ...within("Asia", "Nicosia"),
  ...within("Atlantic", "Azores Canary Madeira"),
  ...within("America", "Cayenne Guadeloupe Marigot Martinique St_Barthelemy"),
  ...within("Indian", "Mayotte Reunion"),
];

/** A zone by its IANA name. A bare offset would not follow daylight saving. */
export function isTimeZone(name: string) {
  if (!/^[A-Z][a-z]{1,20}\/[A-Z][\w/+-]{1,40}$/.test(name)) return false;
  try {
    new Intl.DateTimeFormat("en", { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/** Any zone that is not suggested is found by its full name. */
export const findTimeZones = (query: string, current: string) =>
  uniq([current, query.trim(), ...SUGGESTED])
    .filter(textMatcher(query))
    .filter(isTimeZone);
