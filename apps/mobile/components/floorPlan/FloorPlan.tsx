import type { Area, Table } from "@banquette/domain/model/floor";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { usePressOrDrag } from "@/hooks/usePressOrDrag";
import { Tappable } from "../ui/Tappable";
import { AreaShape } from "./AreaShape";
import { boxOf, place, roomAround, type Box } from "./geometry";
import { PlanLegend } from "./PlanLegend";
import { PlanViewport } from "./PlanViewport";
import { TableShape, type TableLook } from "./TableShape";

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
          {areas.map((area) => {
            const box = place(boxOf(area), room, scale);
            return (
              <View key={area.id} style={[styles.placed, box]}>
                <AreaShape area={area} width={box.width} height={box.height} />
              </View>
            );
          })}
          {tables.map((table) => (
            <PlacedTable
              key={table.id}
              table={table}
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

interface PlacedTableProps extends Box {
  table: Table;
  look: TableLook;
  label: string;
  onPress: (tableId: string) => unknown;
}

// A press on an SVG shape is unreliable on Android and has no role, so a control lies around it.
const PlacedTable = memo(function PlacedTable({
  table,
  look,
  label,
  onPress,
  ...box
}: PlacedTableProps) {
  return (
    <Tappable label={label} onPress={() => onPress(table.id)} style={[styles.placed, box]}>
      <TableShape table={table} look={look} size={box.width} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  placed: { position: "absolute" },
});
