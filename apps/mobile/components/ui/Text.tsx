import { Text as NativeText, type TextProps } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import type { Tone } from "@/lib/design/theme";
import { colors, COMPACT_TEXT_SCALE, typography } from "@/lib/design/tokens";

export type Ink = Tone | "text" | "copy" | "secondary";

export function useInk(ink: Ink) {
  const theme = useTheme();
  return ink === "text" || ink === "copy" || ink === "secondary" ? colors[ink] : theme[ink].text;
}

interface Props extends TextProps {
  variant?: keyof typeof typography;
  ink?: Ink;
  /** For text on a fill, whose colour the theme picks by contrast. */
  color?: string;
  centred?: boolean;
}

export function Text({ variant = "body", ink = "text", color, centred, style, ...props }: Props) {
  const inkColor = useInk(ink);
  const face = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={face.fontSize > 20 ? COMPACT_TEXT_SCALE : 2}
      style={[face, { color: color ?? inkColor }, centred && { textAlign: "center" }, style]}
      {...props}
    />
  );
}
