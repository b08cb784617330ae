import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useEffect, useState } from "react";
import { Animated, Keyboard, StyleSheet, useWindowDimensions, View } from "react-native";
import { useGlide } from "@/hooks/useMotion";
import { colors, COMPACT_TEXT_SCALE, radii, sizes, space, white } from "@/lib/design/tokens";
import { Frost } from "./Frost";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const PADDING = 6;

export const tabBarLift = (bottomInset: number) => Math.max(bottomInset, space.md);

function useKeyboardOpen() {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", () => setOpen(true)),
      Keyboard.addListener("keyboardDidHide", () => setOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return open;
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const width = Math.min(useWindowDimensions().width, sizes.column) - 2 * space.gutter;
  const itemWidth = (width - 2 * PADDING - 2) / state.routes.length;
  const translateX = useGlide(state.index * itemWidth);
  if (useKeyboardOpen()) return null;

  return (
    <View role="tablist" style={[styles.capsule, { width, bottom: tabBarLift(insets.bottom) }]}>
      <Frost />
      <Animated.View style={[styles.lozenge, { width: itemWidth, transform: [{ translateX }] }]} />
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        const color = focused ? colors.text : colors.secondary;
        return (
          <Tappable
            key={route.key}
            role="tab"
            label={title}
            aria-selected={focused}
            onPress={() => navigation.navigate(route.name)}
            style={styles.item}
          >
            {tabBarIcon?.({ focused, color, size: 22 })}
            <Text
              variant="tab"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
            >
              {title}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    position: "absolute",
    alignSelf: "center",
    height: sizes.tabBar,
    padding: PADDING,
    flexDirection: "row",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: white(12),
    overflow: "hidden",
  },
  lozenge: {
    position: "absolute",
    top: PADDING,
    bottom: PADDING,
    left: PADDING,
    borderRadius: radii.pill,
    backgroundColor: white(15),
  },
  item: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2 },
});
