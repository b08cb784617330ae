import { z } from "zod";
import { accept, refuse, save } from "../../commands/decision";
import { defineCommand } from "../../commands/define";
import { isBookable } from "../../events/schedule";
import type { VenueEvent } from "../../model/event";
import type { Table } from "../../model/floor";
import type { Venue } from "../../model/venue";

interface State {
  venue: Venue | null;
  tables: Table[];
  events: VenueEvent[];
}

/** What a guest needs in order to book and turn up, and whether the venue has each. */
export const essentialsOf = ({ venue, tables, events }: State, now: number) => ({
  branding: !!venue?.address,
  floor: tables.some((table) => !table.archived),
  events: events.some((event) => isBookable(event, now)),
});

const mayGoLive = (state: State, now: number) =>
  Object.values(essentialsOf(state, now)).every(Boolean);

export const setVenueLive = defineCommand({
  type: "setVenueLive",
  senders: ["manager"],
  fields: z.object({ live: z.boolean() }),

  rule(state: State, { live }, { now }) {
    if (!state.venue) return refuse("not_found");
    if (live && !mayGoLive(state, now)) return refuse("setup_incomplete");
    return accept([save("venues", { ...state.venue, active: live })]);
  },
});
