import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import type { SetupStep } from "@/hooks/useSetupSteps";
import { ListRow } from "../../ui/ListRow";
import { Tag } from "../../ui/Tag";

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
  return (
    <ListRow
      icon={ICONS[id]}
      title={t(`manage.${id}.title`)}
      detail={state === "done" ? summary : t(`manage.${id}.todo`)}
      trailing={guided && <Tag tone={TONES[state]} label={t(`manage.state.${state}`)} />}
      onPress={() => router.push(`/manage/${id}`)}
    />
  );
}
