import Ionicons from "@expo/vector-icons/Ionicons";
import { useInk, type Ink } from "./Text";

type Outlined<Glyph> = Glyph extends `${infer Name}-outline` ? Name : never;

/** Only the line family. */
export type IconName = Outlined<keyof typeof Ionicons.glyphMap>;

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
  color?: string;
}

export function Icon({ name, size = 20, ink = "text", color }: Props) {
  const inkColor = useInk(ink);
  return <Ionicons aria-hidden name={`${name}-outline`} size={size} color={color ?? inkColor} />;
}
