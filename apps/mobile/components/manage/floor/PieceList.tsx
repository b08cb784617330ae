import { isTable, type Piece } from "@banquette/domain/model/floor";
import { partition } from "es-toolkit/array/partition";
import type { ReactElement } from "react";
import { List } from "../../ui/List";
import { ChoiceRow, RowGroup } from "../../ui/ListRow";
import { usePieceWords } from "./usePieceWords";
import type { PlanEditor } from "./usePlanEditor";

/** The plan as rows, which stay easy to hit however crowded the room is. */
export function PieceList({ editor, empty }: { editor: PlanEditor; empty: ReactElement }) {
  const { pieces, selected, select } = editor;
  return (
    <List
      items={partition(pieces, isTable).flat()}
      renderItem={(piece) => (
        <PieceRow piece={piece} selected={piece.id === selected?.id} onPress={select} />
      )}
      empty={empty}
    />
  );
}

interface RowProps {
  piece: Piece;
  selected: boolean;
  onPress: (pieceId: string) => void;
}

function PieceRow({ piece, selected, onPress }: RowProps) {
  const { title, facts } = usePieceWords(piece);
  return (
    <RowGroup>
      <ChoiceRow
        role="radio"
        icon={isTable(piece) ? "people" : "scan"}
        tone={isTable(piece) ? "accent" : "neutral"}
        title={title}
        detail={facts}
        checked={selected}
        onPress={() => onPress(piece.id)}
      />
    </RowGroup>
  );
}
