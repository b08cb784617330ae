import type { Area, Table, TableCategory } from "@banquette/domain/model/floor";

/** A rectangle on the plan, in metres. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** The side of the square that a table and its seats take up. */
export const FOOTPRINT: Record<TableCategory, number> = { standard: 2.2, vip: 2.6, carre: 3 };

const WALL_MARGIN = 0.5;
const SMALLEST_ROOM = 8;

export function boxOf(
  item: Pick<Table, "x" | "y" | "category"> | Pick<Area, "x" | "y" | "width" | "height">,
): Box {
  const [width, height] =
    "category" in item
      ? [FOOTPRINT[item.category], FOOTPRINT[item.category]]
      : [item.width, item.height];
  return { left: item.x - width / 2, top: item.y - height / 2, width, height };
}

/** The walls: just outside everything that is in the room. */
export function roomAround(boxes: Box[]): Box {
  function span(start: "left" | "top", size: "width" | "height") {
    const edges =
      boxes.length > 0 ? boxes.flatMap((box) => [box[start], box[start] + box[size]]) : [0];
    const [low, high] = [Math.min(...edges), Math.max(...edges)];
    const length = Math.max(high - low + 2 * WALL_MARGIN, SMALLEST_ROOM);
    return [(low + high - length) / 2, length] as const;
  }
  const [[left, width], [top, height]] = [span("left", "width"), span("top", "height")];
  return { left, top, width, height };
}

/** Where a box lies on screen, at `scale` points a metre. */
export const place = (box: Box, room: Box, scale: number): Box => ({
  left: (box.left - room.left) * scale,
  top: (box.top - room.top) * scale,
  width: box.width * scale,
  height: box.height * scale,
});

/** One path for all of a table's seats, in a 100-unit square centred on the origin. */
export function seatsPath({ seats, category }: Pick<Table, "seats" | "category">) {
  const radius = Math.min(7, 100 / seats);
  const reach = 41;
  return Array.from({ length: seats }, (_, index) => {
    const angle = ((index + 0.5) / seats) * 2 * Math.PI;
    const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
    // A superellipse, so that seats follow a carré's sides.
    const stretch = category === "carre" ? (sin ** 6 + cos ** 6) ** (-1 / 6) : 1;
    const [x, y] = [sin * reach * stretch - radius, -cos * reach * stretch];
    return `M${x.toFixed(1)} ${y.toFixed(1)}a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 ${-2 * radius} 0`;
  }).join("");
}
