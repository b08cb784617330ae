import { save } from "@banquette/domain/commands/decision";
import { hasEnded } from "@banquette/domain/events/schedule";
import { mayActAs, type Profile } from "@banquette/domain/model/profile";
import type { Dependencies } from "@banquette/functions/dependencies";
import { Reader } from "@banquette/functions/store/reader";
import { addMissing } from "../addMissing";
import { CREW_ROLES, type CrewRole, type DemoVenue } from "../venues/demoVenue";
import { crewId } from "../venues/documents";
import { missingNights, type Night } from "./calendar";
import { playParty } from "./playParty";
import { seatParties } from "./seating";
import { endShifts, startShifts } from "./shifts";

/** The venue as it is now, since its manager may have changed prices, tables or staff. */
async function readVenue({ db }: Dependencies, venueId: string) {
  const reader = new Reader(db);
  async function findCrew(role: CrewRole) {
    const profile = await reader.get("profiles", crewId(venueId, role));
    return profile?.active && mayActAs(profile, role) ? profile : null;
  }
  const [venue, events, tables, items, door, waiter, bar] = await Promise.all([
    reader.get("venues", venueId),
    reader.find("events", [["venueId", "==", venueId]]),
    reader.find("tables", [["venueId", "==", venueId]]),
    reader.find("menuItems", [["venueId", "==", venueId]]),
    ...CREW_ROLES.map(findCrew),
  ]);
  return {
    venue,
    events,
    tables: tables.filter(({ archived }) => !archived),
    menu: items.filter(({ available, archived }) => available && !archived),
    crew: door && waiter && bar ? { door, waiter, bar } : null,
  };
}

export async function addNights(dependencies: Dependencies, demo: DemoVenue, testGuest?: Profile) {
  const { venue, events, tables, menu, crew } = await readVenue(dependencies, demo.venue.id);
  if (!venue?.active) return;

  async function play(night: Night) {
    const { event, parties } = night;
    const working = parties.some(({ steps }) => steps) ? crew : null;
    if (working) await startShifts(dependencies, event, working);
    const seated = seatParties(night, tables, testGuest);
    await Promise.all(seated.map((party) => playParty(dependencies, { event, menu, crew }, party)));
    if (working && hasEnded(event, dependencies.now()))
      await endShifts(dependencies, event, working);
  }

  const nights = missingNights({ ...demo, venue }, events, dependencies.now());
  await addMissing(
    dependencies,
    nights.map(({ event }) => save("events", event)),
  );
  await Promise.all(nights.map(play));
}
