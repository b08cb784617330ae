import type { Venue } from "@banquette/domain/model/venue";
import { useLocalSearchParams, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useNow } from "@/hooks/useNow";
import { usePastEvents, useUpcomingEvents } from "@/hooks/useProgramme";
import { BackHeader } from "../../ui/BackHeader";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { List } from "../../ui/List";
import { NotLoaded } from "../../ui/NotLoaded";
import { Screen } from "../../ui/Screen";
import { Segmented } from "../../ui/Segmented";
import { Actions } from "../Actions";
import { ProgrammeRow } from "./ProgrammeRow";

const PERIODS = ["upcoming", "past"] as const;

export function ProgrammeScreen({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const period = useLocalSearchParams().period === "past" ? "past" : "upcoming";
  const upcoming = useUpcomingEvents(now);
  const past = usePastEvents(now);
  const load = { upcoming, past }[period];
  const action = {
    upcoming: (
      <Button
        icon="add"
        label={t("programme.add")}
        onPress={() => router.push("/manage/events/new")}
      />
    ),
    past: past.showEarlier && (
      <Button variant="secondary" label={t("programme.earlier")} onPress={past.showEarlier} />
    ),
  }[period];

  return (
    <Screen
      wide
      title={t("manage.events.title")}
      header={
        <>
          <BackHeader title={t("manage.events.title")} parent="/manage" />
          <Actions>
            <Segmented
              options={PERIODS.map((value) => ({ value, label: t(`programme.${value}`) }))}
              value={period}
              onChange={(chosen) => router.setParams({ period: chosen })}
            />
          </Actions>
        </>
      }
      footer={action && <Actions>{action}</Actions>}
    >
      <List
        key={period}
        items={load.data}
        minItemWidth={340}
        renderItem={(event) => <ProgrammeRow event={event} venue={venue} now={now} />}
        empty={
          load.data ? (
            <EmptyState
              icon="calendar"
              title={t(`programme.none.${period}.title`)}
              text={t(`programme.none.${period}.text`)}
            />
          ) : (
            <NotLoaded load={load} shape={[102, 102, 102]} />
          )
        }
      />
    </Screen>
  );
}
