import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { radii, space } from "@/lib/design/tokens";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  text: string;
  action?: { label: string; onPress: () => unknown };
}

export function EmptyState({ icon, title, text, action }: Props) {
  const { accent } = useTheme();
  return (
    <Column gap="lg" align="center" style={styles.state}>
      <View style={[styles.disc, { backgroundColor: accent.tint }]}>
        <Icon name={icon} size={34} ink="accent" />
      </View>
      <Column gap="xs" style={styles.words}>
        <Text role="heading" aria-level={2} variant="section" centred>
          {title}
        </Text>
        <Text ink="secondary" centred>
          {text}
        </Text>
      </Column>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    width: "100%",
    maxWidth: 380,
    alignSelf: "center",
    paddingHorizontal: space.gutter,
    paddingVertical: space.xl,
  },
  words: { alignSelf: "stretch" },
  disc: {
    width: 80,
    height: 80,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
