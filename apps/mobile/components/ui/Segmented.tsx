import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { colors, COMPACT_TEXT_SCALE, radii, sizes, space } from "@/lib/design/tokens";
import { Fill } from "./Fill";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({ options, value, onChange }: Props<Value>) {
  const { accentFill } = useTheme();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={chosen}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {chosen && <Fill colors={accentFill.gradient} />}
            <Text
              variant="strongMeta"
              centred
              maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
              color={chosen ? accentFill.text : colors.secondary}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: space.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touch,
    paddingHorizontal: space.sm,
    borderRadius: radii.pill,
    overflow: "hidden",
    justifyContent: "center",
  },
});
