import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { colors, radii } from "@/lib/design/tokens";
import { initialsOf } from "@/lib/i18n/format";
import { Fill } from "../ui/Fill";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export function Avatar({ name }: { name: string }) {
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={styles.ring}>
      <Fill colors={useTheme().accentFill.gradient} />
      <View style={styles.face}>
        {initials ? (
          <Text variant="feature" allowFontScaling={false}>
            {initials}
          </Text>
        ) : (
          <Icon name="person" size={32} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: 84, height: 84, padding: 3, borderRadius: radii.pill, overflow: "hidden" },
  face: {
    flex: 1,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.card,
  },
});
