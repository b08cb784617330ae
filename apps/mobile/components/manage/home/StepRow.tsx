import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { SetupStep } from "@/hooks/useSetupSteps";
import { sizes, space } from "@/lib/design/tokens";
import { Icon } from "../../ui/Icon";
import { IconTile } from "../../ui/IconTile";
import { Column } from "../../ui/Layout";
import { Tag } from "../../ui/Tag";
import { Tappable } from "../../ui/Tappable";
import { Text } from "../../ui/Text";
import { useLargeText } from "../../ui/useLargeText";
import { TitleRow } from "../TitleRow";

const ICONS = {
  branding: "color-palette",
  floor: "grid",
  events: "calendar",
  menu: "wine",
  team: "people",
} as const;

const TONES = { done: "good", needed: "caution", optional: "neutral" } as const;

export function StepRow({ step, guided }: { step: SetupStep; guided: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  const largeText = useLargeText();
  const { id, state, summary } = step;
  const isDone = state === "done";
  return (
    <Tappable label={null} onPress={() => router.push(`/manage/${id}`)} style={styles.row}>
      {!largeText && <IconTile icon={ICONS[id]} />}
      <Column fill>
        <TitleRow title={t(`manage.${id}.title`)}>
          {guided && <Tag tone={TONES[state]} label={t(`manage.state.${state}`)} />}
        </TitleRow>
        <Text variant="meta" ink="secondary" numberOfLines={isDone ? 3 : undefined}>
          {isDone ? summary : t(`manage.${id}.todo`)}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={18} ink="secondary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
});
