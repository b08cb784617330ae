import type { VenueEvent } from "@banquette/domain/model/event";
import type { Profile } from "@banquette/domain/model/profile";
import { uncounted } from "@banquette/domain/shift/drawer";
import { endShift } from "@banquette/domain/shift/endShift";
import { startShift } from "@banquette/domain/shift/startShift";
import { MINUTE } from "@banquette/domain/time";
import type { Dependencies } from "@banquette/functions/dependencies";
import { Reader } from "@banquette/functions/store/reader";
import { send } from "../send";
import { stableId } from "../stableId";
import { CREW_ROLES, type CrewRole } from "../venues/demoVenue";

type Crew = Record<CrewRole, Profile>;

const WAITERS_FLOAT = 15_000;

export async function startShifts(dependencies: Dependencies, event: VenueEvent, crew: Crew) {
  for (const role of CREW_ROLES) {
    const by = crew[role];
    const sent = { id: stableId(event.id, role), by, at: event.startsAt - 30 * MINUTE };
    await send(dependencies, startShift, sent, { eventId: event.id, role, nickname: by.nickname });
  }
}

export async function endShifts(dependencies: Dependencies, event: VenueEvent, crew: Crew) {
  const payments = await new Reader(dependencies.db).find("payments", [
    ["eventId", "==", event.id],
  ]);
  for (const by of Object.values(crew)) {
    const { cash, card } = uncounted(by.id, { payments, cashUps: [] });
    const floatCents = by === crew.waiter ? WAITERS_FLOAT : 0;
    const sent = { id: stableId(event.id, by.id), by, at: event.endsAt };
    await send(dependencies, endShift, sent, {
      eventId: event.id,
      staffId: by.id,
      floatCents,
      cashCents: floatCents + cash,
      cardCents: card,
    });
  }
}
