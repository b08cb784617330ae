import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

/** Less than a scroll view needs, so that the swipe takes the touch first. */
const CLAIM_DISTANCE = 6;
const SWIPE_DISTANCE = 24;

interface Props {
  direction: "up" | "down";
  onSwipe: () => void;
  children: ReactNode;
}

export function Swipe({ direction, onSwipe, children }: Props) {
  const sign = direction === "up" ? -1 : 1;
  const swipe = Gesture.Pan()
    .withTestId(`swipe-${direction}`)
    .runOnJS(true)
    .activeOffsetY(sign * CLAIM_DISTANCE)
    .failOffsetY(-sign * CLAIM_DISTANCE)
    .onEnd(({ translationY }, completed) => {
      if (completed && sign * translationY > SWIPE_DISTANCE) onSwipe();
    });

  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { alignSelf: "center" },
});
