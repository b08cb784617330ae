import type { MenuItem } from "../../model/menuItem";
import type { SectionFields } from "./fields";

/** So small that a whole menu fits between one section's end and the next one's start. */
export const STEP = 1 / 4096;

const keyOf = ({ tab, section }: SectionFields) => `${tab}\n${section}`;

/**
 * Gives each item that arrives in a section the place just after its last. A section stands where
 * its first item does, so only by staying together does it keep its rank as items come and go.
 */
export function positioner(menu: MenuItem[]) {
  const inOrder = [...menu].sort((a, b) => a.position - b.position);
  const ends = new Map(inOrder.map((item) => [keyOf(item), item.position]));
  let menuEnd = inOrder.at(-1)?.position ?? -1;

  return (place: SectionFields, from: MenuItem | undefined) => {
    if (from && keyOf(from) === keyOf(place)) return from.position;
    const end = ends.get(keyOf(place));
    // A section under a new name stays where it was.
    const opening = from?.tab === place.tab ? from.position : menuEnd + 1;
    const position = end === undefined ? opening : end + STEP;
    ends.set(keyOf(place), position);
    menuEnd = Math.max(menuEnd, position);
    return position;
  };
}
