import type { TextStyle } from "react-native";

export const white = (percent: number) => `rgba(255,255,255,${percent / 100})`;
export const black = (percent: number) => `rgba(0,0,0,${percent / 100})`;

export const colors = {
  ground: "#161616",
  card: "#1F1F1F",
  raised: "#292929",
  outline: "#3D3D3D",
  muted: "#636363",
  hairline: white(6),
  text: "#FEF8E8",
  copy: "#E4E2E3",
  secondary: "#A8AAAC",
  good: "#00D68F",
  caution: "#FFAA00",
  bad: "#FF3D71",
  info: "#0095FF",
  offline: "#D7193F",
  ink: "#000000",
  paper: "#FFFFFF",
  brand: "#F44A22",
} as const;

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  huge: 48,
} as const;

export const radii = { tile: 12, field: 16, card: 24, picture: 32, pill: 999 } as const;

export const sizes = {
  touch: 44,
  control: 56,
  tabBar: 72,
  /** Guest screens sit in a centred column this wide. */
  column: 560,
  wideColumn: 1200,
} as const;

export const durations = { quick: 150, calm: 250 } as const;

export const fonts = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  heavy: "Inter_800ExtraBold",
} as const;

/** How far text that never scrolls may grow, so that it leaves room for what does. */
export const PINNED_TEXT_SCALE = 1.5;
/** The same for headings and verdicts, which are large already. */
export const COMPACT_TEXT_SCALE = 1.3;

const figures: TextStyle = { fontVariant: ["tabular-nums"] };

export const typography = {
  figure: { fontFamily: fonts.heavy, fontSize: 64, lineHeight: 72, letterSpacing: -2, ...figures },
  page: { fontFamily: fonts.heavy, fontSize: 34, lineHeight: 40, letterSpacing: -1 },
  heading: { fontFamily: fonts.heavy, fontSize: 30, lineHeight: 36, letterSpacing: -0.8 },
  feature: { fontFamily: fonts.heavy, fontSize: 26, lineHeight: 31, letterSpacing: -0.6 },
  money: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30, letterSpacing: -0.4, ...figures },
  section: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  title: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  row: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  strongMeta: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;
