import type { Venue } from "@banquette/domain/model/venue";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useNow } from "@/hooks/useNow";
import { useUpcomingEvents } from "@/hooks/useProgramme";
import { useSetupSteps } from "@/hooks/useSetupSteps";
import { useCurrentNight } from "@/hooks/useStaff";
import { WorkplaceHeader } from "../../staff/WorkplaceHeader";
import { ListRow, RowGroup } from "../../ui/ListRow";
import { NotLoaded } from "../../ui/NotLoaded";
import { Panes } from "../../ui/Panes";
import { Screen } from "../../ui/Screen";
import { ScrollBody } from "../../ui/ScrollBody";
import { Section } from "../../ui/Section";
import { ProgrammeRow } from "../events/ProgrammeRow";
import { LiveCard } from "./LiveCard";
import { ProgressCard } from "./ProgressCard";
import { StepRow } from "./StepRow";

export function ManageHomeScreen({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const onShift = useCurrentNight() !== null;
  const { data: steps, ...load } = useSetupSteps(venue, now);
  const nextEvent = useUpcomingEvents(now).data?.find(({ status }) => status !== "cancelled");
  const title = t(venue.active ? "manage.title" : "manage.setUp");

  return (
    <Screen wide title={title} header={<WorkplaceHeader title={title} />}>
      <ScrollBody>
        <Panes
          first={
            <>
              {venue.active ? (
                <LiveCard venue={venue} />
              ) : (
                steps && <ProgressCard venue={venue} steps={steps} />
              )}
              {nextEvent && (
                <Section label={t("manage.nextEvent")}>
                  <ProgrammeRow event={nextEvent} venue={venue} now={now} />
                </Section>
              )}
            </>
          }
          second={
            <>
              {steps ? (
                <RowGroup>
                  {steps.map((step) => (
                    <StepRow key={step.id} step={step} guided={!venue.active} />
                  ))}
                </RowGroup>
              ) : (
                <NotLoaded load={load} shape={[300]} />
              )}
              {!onShift && (
                <RowGroup>
                  <ListRow
                    icon="moon"
                    title={t("manage.shift")}
                    detail={t("manage.shiftHint")}
                    onPress={() => router.dismissTo("/staff/shift")}
                  />
                </RowGroup>
              )}
            </>
          }
        />
      </ScrollBody>
    </Screen>
  );
}
