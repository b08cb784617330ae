import { randomUUID } from "node:crypto";
import type { CollectionName, Documents, Filter } from "@banquette/domain/model/collections";
import type { VenueEvent } from "@banquette/domain/model/event";
import type { Table } from "@banquette/domain/model/floor";
import type { MenuItem } from "@banquette/domain/model/menuItem";
import type { Profile, StaffRole } from "@banquette/domain/model/profile";
import type { Venue } from "@banquette/domain/model/venue";
import { changeOf } from "@banquette/domain/setup/menu/saveMenuItems";
import {
  aGuest,
  aMenuItem,
  anEvent,
  aStaffMember,
  aTable,
  aVenue,
} from "@banquette/domain/test/builders";
import { HOUR } from "@banquette/domain/time";
import { handlers } from "@banquette/functions/commands/index";
import type { Dependencies } from "@banquette/functions/dependencies";
import type { Caller } from "@banquette/functions/runner/caller";
import { createCommandRunner } from "@banquette/functions/runner/runCommand";
import { hashSecret } from "@banquette/functions/signIn/secrets";
import { encode } from "@banquette/functions/store/codec";
import { Reader } from "@banquette/functions/store/reader";
import { intersectionBy } from "es-toolkit";

export interface ClubOptions {
  venue?: Partial<Venue>;
  event?: Partial<VenueEvent>;
}

/** A venue of a test's own, with a night under way. Its people send commands to the real handlers. */
export async function openClub(emulated: Dependencies, options: ClubOptions = {}) {
  const { db, auth } = emulated;
  let frozenAt: number | undefined;
  const dependencies = { ...emulated, now: () => frozenAt ?? Date.now() };
  const runCommand = createCommandRunner(dependencies, handlers);

  async function put<Name extends CollectionName>(collection: Name, doc: Documents[Name]) {
    await db.doc(`${collection}/${doc.id}`).set(encode(doc));
    return doc;
  }

  async function get<Name extends CollectionName>(collection: Name, id: string) {
    const doc = await new Reader(db).get(collection, id);
    if (!doc) throw new Error(`There is no ${collection}/${id}.`);
    return doc;
  }

  /** One query for each filter, so that a test's own lookups need no composite index. */
  async function findWithoutIndexes<Name extends CollectionName>(
    collection: Name,
    filters: Filter<Name>[],
  ) {
    const queries = filters.length > 0 ? filters.map((filter) => [filter]) : [[]];
    const matches = await Promise.all(
      queries.map((query) => new Reader(db).find(collection, query)),
    );
    return matches.reduce((kept, docs) => intersectionBy(kept, docs, ({ id }) => id));
  }

  function actor(profile: Profile, caller: Caller) {
    const send = (type: string, fields: object = {}) =>
      runCommand(caller, { type, id: randomUUID(), madeAt: dependencies.now(), ...fields });
    /** For a step that only sets the scene. Resolves to the command's id. */
    async function does(type: string, fields: object = {}) {
      const id = randomUUID();
      const reply = await send(type, { ...fields, id });
      if (!reply.ok) throw new Error(`${type} was refused: ${reply.reason}`);
      return id;
    }
    return { id: profile.id, profile, caller, send, does };
  }

  const venueId = randomUUID();
  const own = () => ({ id: randomUUID(), venueId });
  const addEvent = (fields: Partial<VenueEvent> = {}) =>
    put("events", anEvent({ ...own(), startsAt: Date.now() - HOUR, ...fields }));
  const addTable = (fields: Partial<Table>) => put("tables", aTable({ ...own(), ...fields }));
  const addItem = (fields: Partial<MenuItem>) =>
    put("menuItems", aMenuItem({ ...own(), ...fields }));
  const [venue, event, T1, T2, V1, lager, rose, champagne] = await Promise.all([
    put("venues", aVenue({ id: venueId, name: `Club ${venueId.slice(0, 6)}`, ...options.venue })),
    addEvent(options.event),
    addTable({ label: "T1" }),
    addTable({ label: "T2", x: 6 }),
    addTable({ label: "V1", x: 4, y: 7, seats: 8, category: "vip", minSpendCents: 50_000 }),
    addItem({ name: "Lager", priceCents: 800 }),
    addItem({ name: "Rosé", section: "Wine", priceCents: 8_500, position: 1 }),
    addItem({ name: "Champagne", tab: "vip", section: "Bottles", priceCents: 12_000, position: 2 }),
  ]);

  async function guest(fields: Partial<Profile> = {}) {
    const profile = await put("profiles", aGuest({ id: randomUUID(), ...fields }));
    return {
      ...actor(profile, { uid: profile.id, email_verified: true }),
      async createLogin() {
        const login = { email: `${profile.id}@guests.example`, password: randomUUID() };
        await auth.createUser({ uid: profile.id, emailVerified: true, ...login });
        return login;
      },
    };
  }

  async function staff(role: StaffRole, fields: Partial<Profile> = {}) {
    const id = randomUUID();
    const login = `${id.slice(0, 8)}.${role}`;
    const profile = await put(
      "profiles",
      aStaffMember(role, { id, venueId, roles: [role], staffLogin: login, ...fields }),
    );
    return {
      ...actor(profile, { uid: id, venueId, epoch: 0 }),
      async createLogin() {
        const password = randomUUID();
        await put("staffLogins", {
          id: login,
          userId: id,
          passwordHash: await hashSecret(password),
        });
        return { login, password };
      },
    };
  }

  /** A new guest's booking: T1 for two on the night under way, unless told otherwise. */
  async function book(fields: object = {}, guestFields: Partial<Profile> = {}) {
    const booker = await guest(guestFields);
    const id = await booker.does("bookTable", {
      eventId: event.id,
      tableId: T1.id,
      partySize: 2,
      ...fields,
    });
    return { guest: booker, booking: await get("bookings", id) };
  }

  /** The same, with its first person through the door. */
  async function seat(fields: object = {}, guestFields: Partial<Profile> = {}) {
    const [booked, door] = await Promise.all([book(fields, guestFields), staff("door")]);
    const { id, eventId, entryCode } = booked.booking;
    await door.does("scanEntry", { eventId, code: entryCode, bookingId: id });
    return { ...booked, booking: await get("bookings", id) };
  }

  async function reprice(menuItemId: string, priceCents: number) {
    const [manager, item] = await Promise.all([staff("manager"), get("menuItems", menuItemId)]);
    await manager.does("saveMenuItems", { changes: [changeOf(item, { ...item, priceCents })] });
  }

  return {
    dependencies,
    runCommand,
    venue,
    event,
    tables: { T1, T2, V1 },
    menu: { lager, rose, champagne },
    guest,
    staff,
    book,
    seat,
    reprice,
    addEvent,
    addTable,
    addItem,
    put,
    get,
    find: <Name extends CollectionName>(collection: Name, ...filters: Filter<Name>[]) =>
      findWithoutIndexes(collection, filters),
    /** Every document of this venue in a collection. */
    all: <Name extends CollectionName>(collection: Name) =>
      new Reader(db).find(collection, [["venueId", "==", venueId] as Filter<Name>]),
    /** Sets the clock of the handlers that this club's people call. */
    setTime(at: number) {
      frozenAt = at;
    },
  };
}

export type Club = Awaited<ReturnType<typeof openClub>>;

export const lineOf = ({ id, priceCents }: MenuItem, qty = 1) => ({
  menuItemId: id,
  qty,
  priceCents,
});
