import { groupPasses } from "@banquette/domain/booking/pass";
import { byStart, hasEnded, isTonight } from "@banquette/domain/events/schedule";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSetting } from "@/hooks/useApp";
import { useCurrentEvents } from "@/hooks/useEvents";
import { allOf } from "@/hooks/useLive";
import { useNow } from "@/hooks/useNow";
import { usePasses } from "@/hooks/usePasses";
import { useVenue } from "@/hooks/useVenue";
import { TonightsPass } from "../pass/TonightsPass";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { NotLoaded } from "../ui/NotLoaded";
import { Screen } from "../ui/Screen";
import { VenueTheme } from "../ui/VenueTheme";
import { VenueHeader } from "../venues/VenueHeader";
import { EventRow } from "./EventRow";
import { NextEventCard } from "./NextEventCard";

export function EventsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const load = allOf({
    venue: useVenue(),
    events: useCurrentEvents(useSetting("selectedVenueId"), now),
  });
  const { venue, events = [] } = load.data ?? {};
  const upcoming = events.filter((event) => !hasEnded(event, now)).sort(byStart);
  const emptiness = venue ? "none" : "venueGone";
  const tonight = groupPasses(usePasses().data ?? [], now)
    .upcoming.filter(({ event }) => event && isTonight(event, now))
    .map((pass) => (
      <VenueTheme key={pass.id} venue={pass.venue}>
        <TonightsPass pass={pass} />
      </VenueTheme>
    ));

  return (
    <Screen title={t("tabs.events")} header={<VenueHeader title={t("tabs.events")} />}>
      <List
        header={tonight.length > 0 ? <Column gap="md">{tonight}</Column> : null}
        items={venue ? upcoming.map((event) => ({ id: event.id, event, venue })) : []}
        getItemType={(_, index) => Math.min(index, 1)}
        renderItem={({ id, ...listing }, index) => {
          const Listing = index === 0 ? NextEventCard : EventRow;
          return <Listing {...listing} now={now} onPress={() => router.push(`/event/${id}`)} />;
        }}
        empty={
          load.data ? (
            <EmptyState
              icon="moon"
              title={t(`events.${emptiness}.title`)}
              text={t(`events.${emptiness}.text`)}
              action={{ label: t("events.otherVenues"), onPress: () => router.push("/venues") }}
            />
          ) : (
            <NotLoaded load={load} shape={[380, 112, 112]} />
          )
        }
      />
    </Screen>
  );
}
