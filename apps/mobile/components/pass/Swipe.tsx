import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { isSwipe, SIGNS, type SwipeProps } from "./swipeRule";

/** Less than a scroll view needs, so that the swipe takes the touch first. */
const CLAIM_DISTANCE = 6;

export function Swipe({ direction, onSwipe, children }: SwipeProps) {
  const sign = SIGNS[direction];
  const swipe = Gesture.Pan()
    .withTestId(`swipe-${direction}`)
    .runOnJS(true)
    .activeOffsetY(sign * CLAIM_DISTANCE)
    .failOffsetY(-sign * CLAIM_DISTANCE)
    .onEnd(({ translationY }, completed) => {
      if (completed && isSwipe(direction, translationY)) onSwipe();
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
