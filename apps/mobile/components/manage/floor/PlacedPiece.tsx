import { isTable, type Piece } from "@banquette/domain/model/floor";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { colors, radii } from "@/lib/design/tokens";
import { AreaShape } from "../../floorPlan/AreaShape";
import type { Box } from "../../floorPlan/geometry";
import { TableShape } from "../../floorPlan/TableShape";
import { Tappable } from "../../ui/Tappable";
import { usePieceWords } from "./usePieceWords";

interface Props extends Box {
  piece: Piece;
  selected: boolean;
  onPress: (pieceId: string) => unknown;
}

// The compiler does not memoise a list's rows, and a drag must redraw one piece, not hundreds.
export const PlacedPiece = memo(function PlacedPiece({ piece, selected, onPress, ...box }: Props) {
  return (
    <Tappable
      label={usePieceWords(piece).spoken}
      onPress={() => onPress(piece.id)}
      style={[styles.placed, box, selected && styles.selected]}
    >
      {isTable(piece) ? (
        <TableShape table={piece} look={selected ? "chosen" : "free"} size={box.width} />
      ) : (
        <AreaShape area={piece} width={box.width} height={box.height} />
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  placed: { position: "absolute", borderRadius: radii.tile },
  selected: { boxShadow: `0 0 0 1.5px ${colors.text}` },
});
