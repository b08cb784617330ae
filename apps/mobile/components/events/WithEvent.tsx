import type { VenueEvent } from "@banquette/domain/model/event";
import type { Venue } from "@banquette/domain/model/venue";
import { useLocalSearchParams } from "expo-router";
import { useEffect, type ComponentType } from "react";
import { useApp } from "@/hooks/useApp";
import { useEventAtVenue } from "@/hooks/useEvents";
import { LoadingScreen } from "../shell/LoadingScreen";
import { NotFoundScreen } from "../shell/NotFoundScreen";
import { VenueTheme } from "../ui/VenueTheme";

export interface EventAtVenue {
  event: VenueEvent;
  venue: Venue;
}

/** Loads the route's event for a screen, and moves the app to its venue if a link led elsewhere. */
export function WithEvent({ screen: EventScreen }: { screen: ComponentType<EventAtVenue> }) {
  const { settings } = useApp();
  const load = useEventAtVenue(useLocalSearchParams<{ id: string }>().id);
  const { event, venue } = load.data ?? {};
  const selectedVenueId = venue?.id;
  useEffect(() => {
    if (selectedVenueId) void settings.update({ selectedVenueId });
  }, [settings, selectedVenueId]);

  if (!load.data) return <LoadingScreen parent="/" load={load} shape={[320, 190]} />;
  if (!event || !venue) return <NotFoundScreen />;
  return (
    <VenueTheme venue={venue}>
      <EventScreen event={event} venue={venue} />
    </VenueTheme>
  );
}
