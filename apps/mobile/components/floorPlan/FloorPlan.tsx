import type { Area, Table } from "@banquette/domain/model/floor";
import { usePressOrDrag } from "@/hooks/usePressOrDrag";
import { boxOf, place, roomAround } from "./geometry";
import { PlacedPiece } from "./PlacedPiece";
import { PlanLegend } from "./PlanLegend";
import { PlanViewport } from "./PlanViewport";
import type { TableLook } from "./TableShape";

interface Props {
  tables: Table[];
  areas: Area[];
  lookOf: (table: Table) => TableLook;
  /** What a screen reader says of a table. */
  describe: (table: Table) => string;
  onPressTable: (tableId: string) => void;
}

export function FloorPlan({ tables, areas, lookOf, describe, onPressTable }: Props) {
  const room = roomAround([...tables, ...areas].map(boxOf));
  const { press, noteDrag } = usePressOrDrag(onPressTable);

  return (
    <PlanViewport room={room} legend={<PlanLegend />} onDragChange={noteDrag}>
      {(scale) => (
        <>
          {areas.map((area) => (
            <PlacedPiece key={area.id} piece={area} {...place(boxOf(area), room, scale)} />
          ))}
          {tables.map((table) => (
            <PlacedPiece
              key={table.id}
              piece={table}
              look={lookOf(table)}
              label={describe(table)}
              onPress={press}
              {...place(boxOf(table), room, scale)}
            />
          ))}
        </>
      )}
    </PlanViewport>
  );
}
