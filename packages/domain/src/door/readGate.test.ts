import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { createReadGate } from "./readGate";

const inView = (code, from, to) => range(from, to + 1, 500).map((at) => [code, at]);
function reads(...sightings) {
  const isRead = createReadGate();
  return sightings.flat().filter(([code, at]) => isRead(code, at));
}

test("a pass in view for 5 seconds is read once, and again once it has left and come back", () => {
  expect(reads(inView("A", 0, 5_000), inView("A", 6_500, 7_000))).toEqual([
    ["A", 0],
    ["A", 6_500],
  ]);
});

test("one missed frame is not a new showing", () => {
  expect(reads(inView("A", 0, 2_000), inView("A", 3_000, 4_000))).toEqual([["A", 0]]);
});

test("the next pass is read as soon as the 1.5-second pause is over", () => {
  expect(reads(inView("A", 0, 0), inView("B", 500, 3_000))).toEqual([
    ["A", 0],
    ["B", 1_500],
  ]);
});

test("a pass held up while the door is busy is read once it is free", () => {
  const isRead = createReadGate();
  expect([isRead("B", 0, true), isRead("B", 500, true), isRead("B", 1_000)]).toEqual([
    false,
    false,
    true,
  ]);
});
