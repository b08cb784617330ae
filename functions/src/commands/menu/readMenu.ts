import type { SectionFields } from "@banquette/domain/setup/menu/fields";
import { difference } from "es-toolkit";
import type { Caller } from "../../runner/caller";
import { atVenueOf } from "../../store/filters";
import type { Reader } from "../../store/reader";

/** The caller's whole menu. Any id outside it is read too, for the runner to see whose it is. */
export async function readMenu(reader: Reader, ids: string[], caller: Caller) {
  const items = await reader.find("menuItems", [atVenueOf(caller)]);
  const ownIds = items.map(({ id }) => id);
  await reader.getMany("menuItems", difference(ids, ownIds));
  return items;
}

export const readSection = (reader: Reader, { tab, section }: SectionFields, caller: Caller) =>
  reader.find("menuItems", [["section", "==", section], ["tab", "==", tab], atVenueOf(caller)]);
