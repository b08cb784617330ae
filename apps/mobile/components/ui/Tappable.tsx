import { useId, useState, type KeyboardEvent, type ReactNode } from "react";
import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useNativeDriver, useReducedMotion } from "@/hooks/useMotion";
import { durations } from "@/lib/design/tokens";
import { haptics } from "@/lib/device/haptics";
import { acceptTap } from "@/lib/doubleTap";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface Props extends Omit<PressableProps, "style" | "children" | "onPress"> {
  /** What a screen reader says. Null only when the text inside says it all. */
  label: string | null;
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it shrinks when pressed, taps back, and has a role. */
export function Tappable({ label, onPress, style, role = "button", disabled, ...props }: Props) {
  const id = useId();
  const reducedMotion = useReducedMotion();
  const [press] = useState(() => new Animated.Value(0));
  const pressTo = (toValue: number) =>
    Animated.timing(press, { toValue, duration: durations.quick, useNativeDriver }).start();
  const shrinkTo = (least: number) =>
    press.interpolate({ inputRange: [0, 1], outputRange: [1, least] });
  function activate(event?: GestureResponderEvent) {
    if (!acceptTap(`${id}/${label}`, event?.nativeEvent)) return;
    haptics.tap();
    onPress();
  }
  // On the web, Pressable answers Enter on every role, but Space only on buttons.
  function onKeyDown(event: KeyboardEvent) {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat && !disabled) activate();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label ?? undefined}
      disabled={disabled}
      onPressIn={() => pressTo(1)}
      onPressOut={() => pressTo(0)}
      onPress={activate}
      {...(Platform.OS === "web" && role !== "button" && { onKeyDown })}
      style={[
        reducedMotion
          ? !disabled && { opacity: shrinkTo(0.7) }
          : { transform: [{ scale: shrinkTo(0.97) }] },
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
