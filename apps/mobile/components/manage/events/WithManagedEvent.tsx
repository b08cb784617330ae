import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";
import { allOf, useLiveDoc } from "@/hooks/useLive";
import { useVenue } from "@/hooks/useVenue";
import { managedEvent } from "@/lib/firebase/queries/manage";
import type { EventAtVenue } from "../../events/WithEvent";
import { LoadingScreen } from "../../shell/LoadingScreen";
import { NotFoundScreen } from "../../shell/NotFoundScreen";

/** Loads the route's event for a screen, draft or not, if it is the manager's own. */
export function WithManagedEvent({ screen: EventScreen }: { screen: ComponentType<EventAtVenue> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const load = allOf({ venue: useVenue(), event: useLiveDoc(managedEvent(id)) });
  if (!load.data) return <LoadingScreen parent="/manage/events" load={load} shape={[220, 240]} />;

  const { venue, event } = load.data;
  if (!event || venue?.id !== event.venueId) return <NotFoundScreen />;
  return <EventScreen event={event} venue={venue} />;
}
