import type { Spot } from "@banquette/domain/setup/plan/fields";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { colors, durations, radii } from "@/lib/design/tokens";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import type { Box } from "./geometry";

/** Points a metre at the closest zoom, which makes the smallest table a comfortable target. */
const CLOSEST_SCALE = 60;
const ZOOM_STEP = 1.6;

/** Takes over a drag that starts on something movable. Distances are in metres. */
export interface Carrier {
  /** False when there is nothing to carry, and the drag pans the room. */
  pickUp: (at: Spot, view: { zoomed: boolean }) => boolean;
  carryTo: (at: Spot) => void;
  putDown: (completed: boolean) => void;
}

interface Props {
  room: Box;
  /** Drawn beside the zoom buttons. */
  legend: ReactNode;
  /** Tells when a drag starts and ends, so that its release is not taken as a tap. */
  onDragChange: (dragging: boolean) => void;
  carrier?: Carrier;
  children: (scale: number) => ReactNode;
}

/** The room's walls, fitted to the screen. It pinches and pans. */
export function PlanViewport({ room, legend, onDragChange, carrier, children }: Props) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const scale = Math.min(frame.width / room.width, frame.height / room.height);
  const [width, height] = [room.width * scale, room.height * scale];
  const maxZoom = Math.max(2, CLOSEST_SCALE / scale);
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const touched = useSharedValue({ x: 0, y: 0 });
  const carrying = useSharedValue(false);

  function withinWalls(offset: number, content: number, visible: number) {
    "worklet";
    const slack = Math.max(0, content - visible / zoom.get()) / 2;
    return clamp(offset, -slack, slack);
  }

  function inRoom(touch: Spot) {
    "worklet";
    const metres = (at: number, offset: number, content: number, visible: number) =>
      ((at - visible / 2) / zoom.get() - withinWalls(offset, content, visible) + content / 2) /
      scale;
    return {
      x: room.left + metres(touch.x, x.get(), width, frame.width),
      y: room.top + metres(touch.y, y.get(), height, frame.height),
    };
  }

  const pan = Gesture.Pan()
    .runOnJS(!!carrier)
    .onBegin((touch) => touched.set(inRoom(touch)))
    .onStart(({ numberOfPointers }) => {
      const zoomed = zoom.get() > 1;
      carrying.set(numberOfPointers === 1 && !!carrier?.pickUp(touched.get(), { zoomed }));
      scheduleOnRN(onDragChange, true);
    })
    .onChange((touch) => {
      if (carrying.get()) return carrier?.carryTo(inRoom(touch));
      x.set(withinWalls(x.get() + touch.changeX / zoom.get(), width, frame.width));
      y.set(withinWalls(y.get() + touch.changeY / zoom.get(), height, frame.height));
    })
    .onEnd((_touch, completed) => {
      carrier?.putDown(completed);
      scheduleOnRN(onDragChange, false);
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    zoom.set(clamp(zoom.get() * scaleChange, 1, maxZoom)),
  );
  const view = useAnimatedStyle(() => ({
    transform: [
      { scale: zoom.get() },
      { translateX: withinWalls(x.get(), width, frame.width) },
      { translateY: withinWalls(y.get(), height, frame.height) },
    ],
  }));
  const zoomBy = (factor: number) =>
    zoom.set(withTiming(clamp(zoom.get() * factor, 1, maxZoom), { duration: durations.quick }));

  return (
    <Column fill gap="md">
      <GestureHandlerRootView>
        <GestureDetector gesture={Gesture.Simultaneous(pan, pinch)}>
          <View
            style={styles.frame}
            // A screen that is covered measures zero, and should come back as it was.
            onLayout={({ nativeEvent: { layout } }) =>
              layout.width > 0 && setFrame({ width: layout.width, height: layout.height })
            }
          >
            {scale > 0 && (
              <Animated.View style={[styles.room, { width, height }, view]}>
                {children(scale)}
              </Animated.View>
            )}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <Row>
        <Column fill>{legend}</Column>
        <IconButton icon="remove" label={t("plan.zoomOut")} onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon="add" label={t("plan.zoomIn")} onPress={() => zoomBy(ZOOM_STEP)} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
  },
  room: {
    position: "absolute",
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: `inset 0 0 0 2px ${colors.outline}`,
  },
});
