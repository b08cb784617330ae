import type { Venue } from "@banquette/domain/model/venue";
import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";
import { colors } from "./tokens";

extend([a11yPlugin]);

export type Brand = Pick<Venue, "primaryColor" | "accentColor">;
export type Tone = "accent" | "neutral" | "good" | "caution" | "bad" | "info";

const TEXT_CONTRAST = 4.5;
const TINT = 0.15;
const WASH = 0.2;

/** A see-through colour as it shows on a surface. */
function laidOver(surface: string, color: string, opacity: number) {
  const [top, ground] = [colord(color).toRgb(), colord(surface).toRgb()];
  const blend = (channel: "r" | "g" | "b") =>
    top[channel] * opacity + ground[channel] * (1 - opacity);
  return colord({ r: blend("r"), g: blend("g"), b: blend("b") }).toHex();
}

function lightenUntilReadable(color: string, ground: string) {
  let shade = colord(color);
  while (shade.contrast(ground) < TEXT_CONTRAST) shade = colord(shade.lighten(0.02).toHex());
  return shade.toHex();
}

/** A short gradient from the colour, and the text that reads all along it. */
function fillOf(color: string) {
  const base = colord(color);
  const text = base.contrast(colors.paper) >= TEXT_CONTRAST ? colors.paper : colors.ink;
  const lighter = base.lighten(0.1);
  const end = lighter.contrast(text) >= TEXT_CONTRAST ? lighter : base.darken(0.1);
  return { gradient: [base.toHex(), end.toHex()] as const, text };
}

/** Fainter for a bright colour, since text is only sure to read up to the lightest surface. */
function washOf(color: string) {
  const darkness = (shade: string) => colord(shade).contrast(colors.paper);
  let opacity = WASH;
  while (darkness(laidOver(colors.ground, color, opacity)) < darkness(colors.raised))
    opacity -= 0.01;
  const base = colord(color);
  return [base.alpha(opacity).toRgbString(), base.alpha(0).toRgbString()] as const;
}

const toneOf = (color: string) => ({
  solid: color,
  tint: colord(color).alpha(TINT).toRgbString(),
  /** Readable on every surface and on the tint. */
  text: lightenUntilReadable(color, laidOver(colors.raised, color, TINT)),
});

const STATUS_TONES = {
  neutral: toneOf(colors.secondary),
  good: toneOf(colors.good),
  caution: toneOf(colors.caution),
  bad: toneOf(colors.bad),
  info: toneOf(colors.info),
};

/** A venue may pick any two colours, black and yellow included. Text stays readable on all. */
export function themeOf({ primaryColor, accentColor }: Brand) {
  // Black would lighten to the grey of a disabled button or a booked table.
  const isBlackish = colord(accentColor).isDark() && colord(accentColor).toHsl().s < 10;
  const accent = isBlackish ? colors.copy : lightenUntilReadable(accentColor, colors.ground);
  return {
    ...STATUS_TONES,
    accent: toneOf(accent),
    accentFill: fillOf(accent),
    primaryFill: fillOf(primaryColor),
    wash: washOf(primaryColor),
  };
}

export const HOUSE_BRAND: Brand = { primaryColor: colors.brand, accentColor: colors.brand };
