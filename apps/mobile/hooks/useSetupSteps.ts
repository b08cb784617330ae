import { isBookable } from "@banquette/domain/events/schedule";
import type { Venue } from "@banquette/domain/model/venue";
import { essentialsOf } from "@banquette/domain/setup/venue/setVenueLive";
import { useTranslation } from "react-i18next";
import { venueMenu } from "@/lib/firebase/queries/catalogue";
import { venueTeam } from "@/lib/firebase/queries/manage";
import { useTables } from "./useEvents";
import { allOf, useLive, type Loadable } from "./useLive";
import { useUpcomingEvents } from "./useProgramme";

export interface SetupStep {
  id: "branding" | "floor" | "events" | "menu" | "team";
  state: "done" | "needed" | "optional";
  /** What is there, once it is done. */
  summary: string;
}

/** The parts of a venue in the order that they are best set up, and how far along each is. */
export function useSetupSteps(venue: Venue, now: number): Loadable<SetupStep[]> {
  const { t } = useTranslation();
  const load = allOf({
    tables: useTables(venue.id),
    events: useUpcomingEvents(now),
    menu: useLive(venueMenu(venue.id)),
    team: useLive(venueTeam(venue.id)),
  });
  if (!load.data) return { ...load, data: undefined };

  const { tables, events, menu, team } = load.data;
  const counts = {
    floor: tables.length,
    events: events.filter((event) => isBookable(event, now)).length,
    menu: menu.filter((item) => !item.archived).length,
    team: team.filter((member) => member.active).length,
  };
  const essentials = essentialsOf({ venue, tables, events }, now);
  const done = { ...essentials, menu: counts.menu > 0, team: counts.team > 1 };
  return {
    ...load,
    data: (["branding", "floor", "events", "menu", "team"] as const).map((id) => ({
      id,
      state: done[id] ? "done" : id in essentials ? "needed" : "optional",
      summary: id === "branding" ? venue.address : t(`manage.${id}.summary`, { count: counts[id] }),
    })),
  };
}
