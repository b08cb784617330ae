import { range } from "es-toolkit/math/range";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePressOrDrag } from "@/hooks/usePressOrDrag";
import { white } from "@/lib/design/tokens";
import { boxOf, place, type Box } from "../../floorPlan/geometry";
import { PlanViewport } from "../../floorPlan/PlanViewport";
import { Icon } from "../../ui/Icon";
import { Row } from "../../ui/Layout";
import { Text } from "../../ui/Text";
import { EditablePiece } from "./EditablePiece";
import { workspaceAround } from "./placement";
import { useCarrier } from "./useCarrier";
import type { PlanEditor } from "./usePlanEditor";

const STATE_ICONS = {
  saving: "cloud-upload",
  saved: "cloud-done",
  offline: "cloud-offline",
} as const;

const linesAcross = ({ left, top, width, height }: Box, xs: number[], ys: number[]) =>
  [...xs.map((x) => `M${x} ${top}v${height}`), ...ys.map((y) => `M${left} ${y}h${width}`)].join("");

export function PlanCanvas({ editor }: { editor: PlanEditor }) {
  const { t } = useTranslation();
  const { pieces, selected, select, saving, load } = editor;
  const room = workspaceAround(pieces);
  const { left, top, width, height } = room;
  const { carrier, carried } = useCarrier(editor, room);
  const { press, noteDrag } = usePressOrDrag(select);
  const grid = linesAcross(room, range(left + 1, left + width), range(top + 1, top + height));

  const restingState = load.status === "offline" ? "offline" : "saved";
  const state = saving ? "saving" : restingState;
  const status = (
    <Row>
      <Icon name={STATE_ICONS[state]} ink="secondary" />
      <Text
        variant="meta"
        ink="secondary"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={{ flexShrink: 1 }}
      >
        {t(`planEditor.${state}`)}
      </Text>
    </Row>
  );

  return (
    <PlanViewport room={room} legend={status} carrier={carrier} onDragChange={noteDrag}>
      {(scale) => (
        <>
          <Svg
            aria-hidden
            viewBox={`${left} ${top} ${width} ${height}`}
            style={StyleSheet.absoluteFill}
          >
            <Path d={grid} stroke={white(4)} strokeWidth={1 / scale} />
            {carried && (
              <Path
                d={linesAcross(room, [carried.x], [carried.y])}
                stroke={white(40)}
                strokeWidth={1 / scale}
              />
            )}
          </Svg>
          {pieces.map((piece) => (
            <EditablePiece
              key={piece.id}
              piece={piece}
              selected={piece.id === selected?.id}
              onPress={press}
              {...place(boxOf(piece.id === carried?.id ? carried : piece), room, scale)}
            />
          ))}
        </>
      )}
    </PlanViewport>
  );
}
