import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import type { SetupStep } from "@/hooks/useSetupSteps";
import { Column } from "../../ui/Layout";
import { LinkRow, RowIcon } from "../../ui/ListRow";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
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
  const { id, state, summary } = step;
  const isDone = state === "done";
  return (
    <LinkRow onPress={() => router.push(`/manage/${id}`)}>
      <RowIcon icon={ICONS[id]} />
      <Column fill>
        <TitleRow title={t(`manage.${id}.title`)}>
          {guided && <Tag tone={TONES[state]} label={t(`manage.state.${state}`)} />}
        </TitleRow>
        <Text variant="meta" ink="secondary" numberOfLines={isDone ? 3 : undefined}>
          {isDone ? summary : t(`manage.${id}.todo`)}
        </Text>
      </Column>
    </LinkRow>
  );
}
