import type { CSSProperties } from "react";
import { colors, fonts, radii, sizes, space } from "../design/tokens";
import type { DateTimeInputProps } from "./DateTimeInput";

export function DateTimeInput({ mode, label, value, accentColor, onChange }: DateTimeInputProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={{ ...STYLE, outlineColor: accentColor }}
    />
  );
}

const STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  height: sizes.control - 2,
  // Covers its box's padding, so that the focus ring follows the box.
  marginInline: -space.lg,
  padding: `0 ${space.lg}px`,
  border: 0,
  borderRadius: radii.field,
  background: "none",
  color: colors.text,
  colorScheme: "dark",
  fontFamily: fonts.regular,
  fontSize: 16,
};
