import type { Venue } from "@banquette/domain/model/venue";
import { setVenueLive } from "@banquette/domain/setup/venue/setVenueLive";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useApp } from "@/hooks/useApp";
import { useCommand } from "@/hooks/useCommand";
import type { SetupStep } from "@/hooks/useSetupSteps";
import { useTheme } from "@/hooks/useTheme";
import { radii, white } from "@/lib/design/tokens";
import { Button } from "../../ui/Button";
import { Row } from "../../ui/Layout";
import { SubmitButton } from "../../ui/SubmitButton";
import { StatusCard } from "./StatusCard";

/** Leads to whatever the venue still needs, and then switches it live. */
export function ProgressCard({ venue: { name }, steps }: { venue: Venue; steps: SetupStep[] }) {
  const { t } = useTranslation();
  const { toast } = useApp();
  const router = useRouter();
  const { accent } = useTheme();
  const request = useCommand(setVenueLive);
  const next = steps.find(({ state }) => state === "needed");
  const done = steps.filter(({ state }) => state === "done").length;

  async function goLive() {
    const result = await request.send({ live: true });
    if (result?.ok) toast.show("good", t("manage.ready.done", { name }));
  }

  return (
    <StatusCard status={next ? "hidden" : "ready"} name={name}>
      <Row gap="xs" role="img" aria-label={t("manage.progress", { done, total: steps.length })}>
        {steps.map(({ id }, index) => (
          <View
            key={id}
            style={[styles.notch, index < done && { backgroundColor: accent.solid }]}
          />
        ))}
      </Row>
      {next ? (
        <Button
          label={t("manage.next", { step: t(`manage.${next.id}.title`) })}
          onPress={() => router.push(`/manage/${next.id}`)}
        />
      ) : (
        <SubmitButton label={t("manage.ready.action")} request={request} onPress={goLive} />
      )}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  notch: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: white(15) },
});
