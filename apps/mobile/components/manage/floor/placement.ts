import { isTable, type Piece } from "@banquette/domain/model/floor";
import type { Spot } from "@banquette/domain/setup/plan/fields";
import { minBy } from "es-toolkit/array/minBy";
import { clamp } from "es-toolkit/math/clamp";
import { range } from "es-toolkit/math/range";
import type { Direction } from "@/lib/device/arrowKeys";
import { boxOf, type Box } from "../../floorPlan/geometry";

// All in metres.
const GRID = 0.5;
const ALIGNS_WITHIN = 0.3;
const SPARE_FLOOR = 1;
const AISLE = 0.2;
const FIRST_ROOM: Box = { left: 1, top: 1, width: 13, height: 16 };

const STEPS: Record<Direction, [axis: keyof Spot, step: number]> = {
  left: ["x", -GRID],
  right: ["x", GRID],
  up: ["y", -GRID],
  down: ["y", GRID],
};

const onGrid = (metres: number) => Math.round(metres / GRID) * GRID || 0;

const overlap = (a: Box, b: Box, gap = 0) =>
  a.left < b.left + b.width + gap &&
  b.left < a.left + a.width + gap &&
  a.top < b.top + b.height + gap &&
  b.top < a.top + a.height + gap;

/** The editor's room keeps spare floor on every side, so it grows as things are dragged outward. */
export function workspaceAround(pieces: Piece[]): Box {
  const boxes = [FIRST_ROOM, ...pieces.map(boxOf)];
  const left = Math.floor(Math.min(...boxes.map((box) => box.left))) - SPARE_FLOOR;
  const top = Math.floor(Math.min(...boxes.map((box) => box.top))) - SPARE_FLOOR;
  const right = Math.ceil(Math.max(...boxes.map((box) => box.left + box.width))) + SPARE_FLOOR;
  const bottom = Math.ceil(Math.max(...boxes.map((box) => box.top + box.height))) + SPARE_FLOOR;
  return { left, top, width: right - left, height: bottom - top };
}

/** Pieces are drawn in order, so the last one under a touch is the one on top. */
export const pieceAt = ({ x, y }: Spot, pieces: Piece[]) =>
  pieces.filter((piece) => overlap(boxOf(piece), { left: x, top: y, width: 0, height: 0 })).at(-1);

/** In line with a piece when it is nearly so, and otherwise on the grid. */
export function snap(wanted: Spot, pieces: Piece[], room: Box): Spot {
  function along(axis: keyof Spot, start: number, length: number) {
    const at = clamp(wanted[axis], start, start + length);
    const line = minBy(pieces, (piece) => Math.abs(piece[axis] - at))?.[axis] ?? Infinity;
    return Math.abs(line - at) <= ALIGNS_WITHIN ? line : onGrid(at);
  }
  return { x: along("x", room.left, room.width), y: along("y", room.top, room.height) };
}

export function stepped(from: Spot, direction: Direction): Spot {
  const [axis, step] = STEPS[direction];
  return { x: from.x, y: from.y, [axis]: onGrid(from[axis] + step) };
}

/** The first clear spot in reading order, from the room's corner or onward from a piece. */
export function freeSpot(size: Pick<Box, "width" | "height">, pieces: Piece[], after?: Spot): Spot {
  const room = workspaceAround(pieces);
  const boxes = pieces.map(boxOf);
  const firstX = onGrid(room.left + SPARE_FLOOR + size.width / 2 + AISLE);
  const lastX = Math.max(firstX, room.left + room.width - SPARE_FLOOR - size.width / 2);
  const firstY = after?.y ?? onGrid(room.top + SPARE_FLOOR + size.height / 2 + AISLE);
  const columns = range(Math.floor((lastX - firstX) / GRID) + 1).map((n) => firstX + n * GRID);

  for (let y = firstY; ; y = onGrid(y + GRID)) {
    const row = { ...room, top: y - size.height / 2, height: size.height };
    const inRow = boxes.filter((box) => overlap(box, row, AISLE));
    const x = columns
      .filter((x) => y !== after?.y || x > after.x)
      .find((x) => !inRow.some((box) => overlap(box, boxOf({ ...size, x, y }), AISLE)));
    if (x !== undefined) return { x, y };
  }
}

/** Another table that this one covers, so that guests could not tap both. */
export const tableUnder = (piece: Piece, pieces: Piece[]) =>
  pieces
    .filter(isTable)
    .find(
      (other) =>
        isTable(piece) && other.id !== piece.id && overlap(boxOf(piece), boxOf(other), -GRID),
    );
