import { StyleSheet } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTheme } from "@/hooks/useTheme";
import { radii, space } from "@/lib/design/tokens";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

const ICONS = {
  good: "checkmark-circle",
  caution: "warning",
  bad: "alert-circle",
  info: "information-circle",
} as const;

/** A message in the flow of a screen. It draws nothing while there is no text. */
export function Callout({
  tone = "bad",
  text,
}: {
  tone?: keyof typeof ICONS;
  text?: string | null | false;
}) {
  const theme = useTheme();
  useAnnouncement(tone !== "info" && text);
  if (!text) return null;
  return (
    <Row
      role={tone === "bad" ? "alert" : "status"}
      style={[styles.callout, { backgroundColor: theme[tone].tint }]}
    >
      <Icon name={ICONS[tone]} ink={tone} />
      <Text variant="strongMeta" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { padding: space.md, borderRadius: radii.field },
  text: { flexShrink: 1, minWidth: 0 },
});
