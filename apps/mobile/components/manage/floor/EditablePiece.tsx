import type { Piece } from "@banquette/domain/model/floor";
import { memo } from "react";
import type { Box } from "../../floorPlan/geometry";
import { PlacedPiece } from "../../floorPlan/PlacedPiece";
import { usePieceWords } from "./usePieceWords";

interface Props extends Box {
  piece: Piece;
  selected: boolean;
  onPress: (pieceId: string) => unknown;
}

// Memoised, so that a drag does not word every other piece again.
export const EditablePiece = memo(function EditablePiece({ selected, ...placed }: Props) {
  const { spoken } = usePieceWords(placed.piece);
  return (
    <PlacedPiece
      label={spoken}
      look={selected ? "chosen" : "free"}
      outlined={selected}
      {...placed}
    />
  );
});
