import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useOnline } from "@/hooks/useApp";
import { useLeftBehind, useOpenConflicts } from "@/hooks/useManager";
import { useOutbox } from "@/hooks/useOutbox";
import { useTheme } from "@/hooks/useTheme";
import { radii, sizes, space } from "@/lib/design/tokens";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

const LOOKS = {
  attention: { tone: "bad", icon: "alert-circle" },
  waiting: { tone: "caution", icon: "cloud-upload" },
  offline: { tone: "neutral", icon: "cloud-offline" },
  synced: { tone: "good", icon: "cloud-done" },
} as const;

export function SyncButton() {
  const { t } = useTranslation();
  const router = useRouter();
  const theme = useTheme();
  const idle = useOnline() ? "synced" : "offline";
  const { waiting, troubled, damaged } = useOutbox();
  const troubledIds = [...troubled.map(({ command }) => command), ...useOpenConflicts()].map(
    ({ id }) => id,
  );
  const attention = new Set(troubledIds).size + damaged.length + useLeftBehind().length;
  const state = attention > 0 ? "attention" : waiting.length > 0 ? "waiting" : idle;
  const total = attention || waiting.length;
  const { tone, icon } = LOOKS[state];

  return (
    <Tappable
      label={t(`sync.state.${state}`, { total })}
      onPress={() => router.push("/staff/sync")}
      style={[styles.button, { backgroundColor: theme[tone].tint }]}
    >
      <Icon name={icon} size={22} ink={tone} />
      {total > 0 && (
        <Text variant="row" ink={tone}>
          {total}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.control,
    height: sizes.control,
    paddingHorizontal: space.lg,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    borderRadius: radii.pill,
  },
});
