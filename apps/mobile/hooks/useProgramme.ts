import { byStart, hasEnded } from "@banquette/domain/events/schedule";
import type { VenueEvent } from "@banquette/domain/model/event";
import { uniqBy } from "es-toolkit/array/uniqBy";
import { useState } from "react";
import { pastEvents, plannedEvents } from "@/lib/firebase/queries/manage";
import { useLive } from "./useLive";
import { useStaff } from "./useStaff";

const PAGE = 60;

/** The venue's nights that have not ended, drafts and cancelled ones too, soonest first. */
export function useUpcomingEvents(now: number) {
  const { data, ...load } = useLive(plannedEvents(useStaff().venueId, now));
  return { ...load, data: data?.filter((event) => !hasEnded(event, now)).sort(byStart) };
}

/** Latest first. `showEarlier` is there for as long as there may be more. */
export function usePastEvents(now: number) {
  const { venueId } = useStaff();
  const [{ count, shown }, setPaging] = useState<{ count: number; shown?: VenueEvent[] }>({
    count: PAGE,
  });
  // What was shown stays while a longer list loads, so that the scroll position is kept.
  const { data: older = shown, ...load } = useLive(pastEvents(venueId, now, count));
  const { data: recent = [] } = useLive(plannedEvents(venueId, now));
  return {
    ...load,
    data:
      older &&
      uniqBy([...recent, ...older], ({ id }) => id)
        .filter((event) => hasEnded(event, now))
        .sort((a, b) => byStart(b, a)),
    showEarlier:
      older?.length === count ? () => setPaging({ count: count + PAGE, shown: older }) : undefined,
  };
}
