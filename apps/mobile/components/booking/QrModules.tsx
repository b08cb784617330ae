import { Path } from "react-native-svg";
import { encode } from "uqr";
import { colors } from "@/lib/design/tokens";

/** A QR code's dark squares, for an SVG to place on white. One path, so that no seams show. */
export function QrModules({ code, size }: { code: string; size: number }) {
  const qr = encode(code, { ecc: "M", border: 0 });
  const squares = qr.data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
  );
  return <Path d={squares.join("")} fill={colors.ink} transform={`scale(${size / qr.size})`} />;
}
