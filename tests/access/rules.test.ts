import { readFileSync } from "node:fs";
import { LOOPBACK, PORTS } from "@banquette/dev/addresses";
import { emulatedDependencies } from "@banquette/dev/stack/emulated";
import { collections } from "@banquette/domain/model/collections";
import { DAY } from "@banquette/domain/time";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { mapValues, pick } from "es-toolkit";
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from "firebase/firestore";
import { afterAll, describe, expect, test } from "vitest";

const projectId = "demo-rules";
const dependencies = emulatedDependencies(projectId);

setLogLevel("silent");
const environment = await initializeTestEnvironment({
  projectId,
  firestore: {
    host: LOOPBACK,
    port: PORTS.firestore,
    rules: readFileSync("firestore.rules", "utf8"),
  },
});
afterAll(() => environment.cleanup());

const guest = { role: "guest", roles: [], venueId: null, active: true, epoch: 0 };
const staff = (role, fields = {}) => ({
  ...guest,
  role,
  roles: [role],
  venueId: "club",
  ...fields,
});
const PROFILES = {
  owner: guest,
  otherGuest: guest,
  door: staff("door"),
  waiter: staff("waiter"),
  bar: staff("bar"),
  barAndDoor: staff("bar", { roles: ["bar", "door"] }),
  manager: staff("manager"),
  otherVenuesManager: staff("manager", { venueId: "elsewhere" }),
  deactivated: staff("manager", { active: false }),
  outdatedToken: staff("manager", { epoch: 1 }),
};
const claimsOf = ({ role, venueId }) =>
  role === "guest" ? { email_verified: true } : { role, venueId, epoch: 0 };
const clients = {
  signedOut: environment.unauthenticatedContext().firestore(),
  ...mapValues(PROFILES, (profile, uid) =>
    environment.authenticatedContext(uid, claimsOf(profile)).firestore(),
  ),
};
const seed = (path, data) => dependencies.db.doc(path).set(data);
await Promise.all(
  Object.entries(PROFILES).map(([uid, profile]) => seed(`profiles/${uid}`, profile)),
);

const ANYONE = Object.keys(clients);
const STAFF = ["door", "waiter", "bar", "barAndDoor", "manager"];
const GUEST_AND_FLOOR = ["owner", "door", "waiter", "barAndDoor", "manager"];
const venue = { venueId: "club" };
const owned = { ...venue, guestId: "owner" };
const device = () => ({ token: "abc", platform: "ios", updatedAt: serverTimestamp() });
const usage = () => ({
  events: ["screen:/menu"],
  createdAt: serverTimestamp(),
  expiresAt: new Date(Date.now() + DAY),
});

/** Who may do what. `list` is as `get` unless given; whatever is left out, nobody may do. */
const MATRIX = [
  { path: "venues/live", data: { active: true }, get: ANYONE },
  { path: "venues/club", data: { active: false }, get: ["manager"], list: [] },
  { path: "events/published", data: { ...venue, status: "published" }, get: ANYONE },
  { path: "events/cancelled", data: { ...venue, status: "cancelled" }, get: ANYONE },
  { path: "events/draft", data: { ...venue, status: "draft" }, get: ["manager"] },
  ...["tables", "areas", "menuItems", "tableLocks"].map((name) => ({
    path: `${name}/one`,
    data: venue,
    get: ANYONE,
  })),
  ...["bookings", "waiterCalls", "payments"].map((name) => ({
    path: `${name}/one`,
    data: owned,
    get: GUEST_AND_FLOOR,
  })),
  { path: "bookings/walk-in", data: { ...venue, guestId: null }, get: GUEST_AND_FLOOR.slice(1) },
  { path: "orders/one", data: owned, get: ["owner", ...STAFF] },
  ...["shifts", "entries", "staffNotes"].map((name) => ({
    path: `${name}/one`,
    data: owned,
    get: STAFF,
  })),
  ...["conflicts", "corrections", "cashUps"].map((name) => ({
    path: `${name}/one`,
    data: { ...owned, senderId: "waiter", staffId: "waiter" },
    get: ["waiter", "manager"],
  })),
  { path: "conflicts/dismissed", data: { ...venue, senderId: "deactivated" }, get: ["manager"] },
  {
    path: "notices/one",
    data: owned,
    write: () => ({ readAt: serverTimestamp() }),
    get: ["owner"],
    update: ["owner"],
  },
  {
    path: "profiles/owner",
    data: guest,
    write: () => ({ displayName: "Zoé" }),
    get: ["owner"],
    list: [],
    update: ["owner"],
  },
  {
    path: "profiles/door",
    data: PROFILES.door,
    write: () => ({ displayName: "Lou" }),
    get: ["door", "manager"],
    list: ["manager"],
    update: ["door"],
  },
  {
    path: "profiles/deactivated",
    data: PROFILES.deactivated,
    write: () => ({ displayName: "Lou" }),
    get: ["manager", "deactivated"],
    list: ["manager"],
  },
  {
    path: "profiles/owner/devices/one",
    data: {},
    write: device,
    get: ["owner"],
    create: ["owner"],
    update: ["owner"],
    delete: ["owner"],
  },
  {
    path: "profiles/owner/usage/one",
    data: {},
    write: usage,
    get: ["owner"],
    create: ["owner"],
    delete: ["owner"],
  },
  ...[
    "bookingCounts",
    "guestLocks",
    "media",
    "receipts",
    "signInCodes",
    "staffLogins",
    "throttles",
  ].map((name) => ({
    path: `${name}/one`,
    data: { ...owned, senderId: "owner" },
    get: [],
  })),
];

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === "permission-denied" ? false : Promise.reject(error)),
  );

test("the matrix names every collection", () => {
  expect([...new Set(MATRIX.map(({ path }) => path.split("/")[0]))].sort()).toEqual(
    Object.keys(collections).sort(),
  );
});

test.each(MATRIX)(
  "$path",
  async ({ path, data, write = () => ({ edited: true }), ...expected }) => {
    const filters = Object.entries(
      pick(data, ["venueId", "guestId", "senderId", "staffId", "status", "active"]),
    ).map(([field, value]) => where(field, "==", value));
    const operations = {
      get: (db) => getDoc(doc(db, path)),
      list: (db) => getDocs(query(doc(db, path).parent, ...filters)),
      update: (db) => updateDoc(doc(db, path), write()),
      delete: (db) => deleteDoc(doc(db, path)),
      create: (db) =>
        dependencies.db
          .doc(path)
          .delete()
          .then(() => setDoc(doc(db, path), { ...data, ...write() })),
    };

    const allowed = mapValues(operations, () => []);
    for (const [operation, attempt] of Object.entries(operations)) {
      for (const [who, db] of Object.entries(clients)) {
        await seed(path, data);
        if (await isAllowed(attempt(db))) allowed[operation].push(who);
      }
    }
    await seed(path, data);
    expect(allowed).toEqual({
      list: expected.get,
      create: [],
      update: [],
      delete: [],
      ...expected,
    });
  },
);

test.each(["venues", "events", "bookings", "orders", "payments", "profiles", "notices"])(
  "nobody lists all %s",
  async (name) => {
    for (const db of Object.values(clients))
      expect(await isAllowed(getDocs(collection(db, name)))).toBe(false);
  },
);

describe("an owner's own documents", () => {
  const own = (...path) => doc(clients.owner, "profiles/owner", ...path);

  test.each([
    { role: "manager" },
    { roles: ["manager"] },
    { venueId: "club" },
    { staffLogin: "boss" },
    { epoch: 1 },
    { role: deleteField() },
    { displayName: " " },
    { displayName: "x".repeat(81) },
    { displayName: 7 },
    { phone: "call me" },
    { language: "xx" },
    { bio: "hello" },
  ])("a profile refuses %o", async (edit) => {
    expect(await isAllowed(updateDoc(own(), edit))).toBe(false);
  });

  test("a profile takes a name, a phone and a language", async () => {
    expect(
      await isAllowed(
        updateDoc(own(), { displayName: "Zoé", phone: "+33 6 39 98 00 01", language: "fr" }),
      ),
    ).toBe(true);
  });

  test("a device, a usage batch and a notice refuse anything beyond their fields and sizes", async () => {
    await seed("notices/one", owned);
    const attempts = [
      setDoc(own("devices/two"), { ...device(), token: "x".repeat(5_000) }),
      setDoc(own("devices/two"), { ...device(), extra: 1 }),
      setDoc(own("usage/two"), { ...usage(), events: ["cake at 1 am"] }),
      setDoc(own("usage/two"), { ...usage(), events: Array(101).fill("screen:/") }),
      setDoc(own("usage/two"), { ...usage(), expiresAt: new Date(Date.now() + 365 * DAY) }),
      updateDoc(doc(clients.owner, "notices/one"), { readAt: serverTimestamp(), kind: "other" }),
    ];
    expect(await Promise.all(attempts.map(isAllowed))).not.toContain(true);
  });
});
