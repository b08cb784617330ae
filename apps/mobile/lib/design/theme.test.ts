import { colord } from "colord";
import { themeOf } from "./theme";
import { colors } from "./tokens";

const STEPS = ["00", "33", "77", "AA", "FF"];
const everyColour = STEPS.flatMap((r) => STEPS.flatMap((g) => STEPS.map((b) => `#${r}${g}${b}`)));

test("text keeps a contrast of 4.5 on any colour that a venue picks", () => {
  const unreadable = everyColour.filter((color) => {
    const { accent, accentFill, primaryFill } = themeOf({
      primaryColor: color,
      accentColor: color,
    });
    const pairs = [
      ...[colors.ground, colors.card, colors.raised].map((ground) => [accent.text, ground]),
      ...[accentFill, primaryFill].flatMap(({ text, gradient }) =>
        gradient.map((fill) => [text, fill]),
      ),
      [accent.solid, colors.ground],
    ];
    return pairs.some(([text, ground]) => colord(text).contrast(ground) < 4.5);
  });
  expect(unreadable).toEqual([]);
});

test("an accent that already reads well is left as the venue chose it", () => {
  expect(themeOf({ primaryColor: "#000000", accentColor: "#FFDD00" }).accent.solid).toBe("#ffdd00");
});

test("a black accent turns pale, so that a free table never looks like a grey, booked one", () => {
  const { accent } = themeOf({ primaryColor: "#000000", accentColor: "#000000" });
  expect(colord(accent.solid).contrast(colors.outline)).toBeGreaterThan(4.5);
});

test("the wash of a bright colour is fainter, so that grey text still reads on it", () => {
  const opacityOf = (color: string) =>
    colord(themeOf({ primaryColor: color, accentColor: color }).wash[0]).alpha();
  expect(["#4B1FA8", "#FFFF00", "#FFFFFF"].map(opacityOf)).toEqual([0.2, 0.08, 0.08]);
});
