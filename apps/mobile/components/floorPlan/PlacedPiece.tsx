import { isTable, type Piece } from "@banquette/domain/model/floor";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "@/lib/design/tokens";
import { Tappable } from "../ui/Tappable";
import { AreaShape } from "./AreaShape";
import type { Box } from "./geometry";
import { TableShape, type TableLook } from "./TableShape";

interface Props extends Box {
  piece: Piece;
  look?: TableLook;
  outlined?: boolean;
  /** Without a label and a press, the piece is only drawn. */
  label?: string;
  onPress?: (pieceId: string) => unknown;
}

// The compiler does not memoise a list's rows, and a change must redraw one piece, not hundreds.
export const PlacedPiece = memo(function PlacedPiece({
  piece,
  look = "free",
  outlined,
  label,
  onPress,
  ...box
}: Props) {
  const style = [styles.placed, box, outlined && styles.outlined];
  const shape = isTable(piece) ? (
    <TableShape table={piece} look={look} size={box.width} />
  ) : (
    <AreaShape area={piece} width={box.width} height={box.height} />
  );
  if (!label || !onPress) return <View style={style}>{shape}</View>;
  // A press on an SVG shape is unreliable on Android and has no role, so a control lies around it.
  return (
    <Tappable label={label} onPress={() => onPress(piece.id)} style={style}>
      {shape}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  placed: { position: "absolute" },
  outlined: { borderRadius: radii.tile, boxShadow: `0 0 0 1.5px ${colors.text}` },
});
