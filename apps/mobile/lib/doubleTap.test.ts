import { acceptTap } from "./doubleTap";

let now = 0;
const touch = (after, pageY = 300) => ({ pageX: 100, pageY, timestamp: (now += after) });

test.each([
  ["on what took the control's place is ignored", "next", () => touch(200, 310), false],
  ["on the same control counts", "first", () => touch(200), true],
  ["after a pause counts", "next", () => touch(450), true],
  ["on the row below counts", "next", () => touch(200, 350), true],
  ["from a screen reader counts", "next", () => undefined, true],
])("a second tap %s", (_title, control, press, counts) => {
  expect(acceptTap("first", touch(5_000))).toBe(true);
  expect(acceptTap(control, press())).toBe(counts);
});
