import { byStart, hasEnded } from "@banquette/domain/events/schedule";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useSetting } from "@/hooks/useApp";
import { useCurrentEvents } from "@/hooks/useEvents";
import { allOf } from "@/hooks/useLive";
import { useNow } from "@/hooks/useNow";
import { useVenue } from "@/hooks/useVenue";
import { EmptyState } from "../ui/EmptyState";
import { List } from "../ui/List";
import { NotLoaded } from "../ui/NotLoaded";
import { Screen } from "../ui/Screen";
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

  return (
    <Screen title={t("tabs.events")} header={<VenueHeader title={t("tabs.events")} />}>
      <List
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
