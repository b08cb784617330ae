import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { signInStaff } from "@banquette/functions/signIn/signInStaff";
import { assertFails, initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { range } from "es-toolkit";
import { describe, expect, it, onTestFinished } from "vitest";
import { lineOf } from "../support/club";
import { venueCreate } from "../support/operator";
import { dependencies, fingerprint, newClub, projectId } from "../support/server";

const signIn = ({ login, password }) =>
  signInStaff(dependencies, { type: "staff", login, password });
const newLogin = () => `club.${randomUUID().slice(0, 8)}`;

async function lockOut(login) {
  for (const guess of range(10)) await signIn({ login, password: `guess ${guess}` });
  expect((await signIn({ login, password: "another" })).reason).toBe("too_many_attempts");
}

const giveRoles = ({ id, profile: { displayName, roles: held } }, roles) => ({
  userId: id,
  before: { displayName, roles: held },
  after: { displayName, roles },
});

async function staffed() {
  const club = await newClub();
  const [manager, waiter] = await Promise.all([club.staff("manager"), club.staff("waiter")]);
  return { club, manager, waiter };
}

describe("a new account", () => {
  const account = () => ({
    displayName: "Lou",
    roles: ["bar", "door"],
    login: newLogin(),
    password: randomUUID(),
  });

  it("signs in at the manager's venue, and its password is stored nowhere", async () => {
    const { club, manager } = await staffed();
    const fields = account();
    const id = await manager.does("createStaff", { ...fields, venueId: "elsewhere" });

    expect(await signIn({ ...fields, login: fields.login.toUpperCase() })).toMatchObject({
      ok: true,
    });
    const stored = await Promise.all([
      club.get("profiles", id),
      club.get("receipts", id),
      club.get("staffLogins", fields.login),
    ]);
    expect(stored[0]).toMatchObject({
      venueId: club.venue.id,
      role: "door",
      roles: ["door", "bar"],
    });
    expect(JSON.stringify(stored)).not.toContain(fields.password);
  });

  it("cannot share its identifier with another venue's, even one made at the same moment", async () => {
    const venues = await Promise.all([staffed(), staffed()]);
    const fields = account();
    const replies = await Promise.all(
      venues.map(({ manager }) => manager.send("createStaff", fields)),
    );
    expect(replies).toEqual(
      expect.arrayContaining([{ ok: true }, { ok: false, reason: "login_taken" }]),
    );
  });
});

it("applies a change of roles to the token already in use", async () => {
  const { club, manager, waiter } = await staffed();
  const { booking } = await club.seat();
  await manager.does("editStaff", giveRoles(waiter, ["bar"]));
  const order = { bookingId: booking.id, lines: [lineOf(club.menu.lager)] };
  expect((await waiter.send("placeOrder", order)).reason).toBe("not_allowed");
});

it("voids tokens, the old password and the lock-out with a reset", async () => {
  const { club, manager, waiter } = await staffed();
  const { login, password } = await waiter.createLogin();
  await lockOut(login);
  await manager.does("resetStaffPassword", { userId: waiter.id, password: "a fresh start" });

  expect((await signIn({ login, password })).reason).toBe("wrong_credentials");
  expect((await signIn({ login, password: "a fresh start" })).ok).toBe(true);
  const shift = { eventId: club.event.id, role: "waiter", nickname: "Lou" };
  await expect(waiter.send("startShift", shift)).rejects.toThrow("Sign in again");
});

describe("a deactivated waiter", () => {
  it("changes no bill, but still hands in what happened", async () => {
    const { club, manager, waiter } = await staffed();
    const { booking } = await club.seat();
    await dependencies.auth.createUser({ uid: waiter.id });
    await manager.does("setStaffActive", { userId: waiter.id, active: false });

    const order = { bookingId: booking.id, lines: [lineOf(club.menu.lager)], happened: true };
    expect((await waiter.send("placeOrder", order)).reason).toBe("not_allowed");
    expect(await club.get("bookings", booking.id)).toEqual(booking);
    expect(await club.all("conflicts")).toMatchObject([{ senderId: waiter.id, applied: false }]);
    expect((await dependencies.auth.getUser(waiter.id)).disabled).toBe(false);
  });

  it("reads no booking with the old token", async () => {
    const { club, manager, waiter } = await staffed();
    const { booking } = await club.book();
    const rules = await readFile("firestore.rules", "utf8");
    const clients = await initializeTestEnvironment({ projectId, firestore: { rules } });
    onTestFinished(() => clients.cleanup());
    const { uid, ...claims } = waiter.caller;
    const read = () =>
      clients.authenticatedContext(uid, claims).firestore().doc(`bookings/${booking.id}`).get();

    expect((await read()).exists).toBe(true);
    await manager.does("setStaffActive", { userId: uid, active: false });
    await assertFails(read());
  });

  it("comes back with the same password, though not the same token", async () => {
    const { manager, waiter } = await staffed();
    const login = await waiter.createLogin();
    await manager.does("setStaffActive", { userId: waiter.id, active: false });
    expect((await signIn(login)).reason).toBe("wrong_credentials");
    await manager.does("setStaffActive", { userId: waiter.id, active: true });
    expect((await signIn(login)).ok).toBe(true);
    await expect(waiter.send("acknowledgeCall", { callId: "any" })).rejects.toThrow(
      "Sign in again",
    );
  });
});

describe.each([
  ["deactivation", (by, { id }) => by.send("setStaffActive", { userId: id, active: false })],
  ["a change of roles", (by, target) => by.send("editStaff", giveRoles(target, ["door"]))],
])("the last manager survives %s", (_, remove) => {
  it("when the only other cannot sign in", async () => {
    const { club, manager } = await staffed();
    await club.staff("manager", { staffLogin: null });
    await club.staff("manager", { active: false });
    expect(await remove(manager, manager)).toEqual({ ok: false, reason: "last_manager" });
  });

  it.each(["each other", "themselves"])("when two remove %s at once", async (whom) => {
    const { club, manager } = await staffed();
    const other = await club.staff("manager");
    const [first, second] = whom === "themselves" ? [manager, other] : [other, manager];
    const replies = await Promise.all([remove(manager, first), remove(other, second)]);

    expect(replies.filter(({ ok }) => ok)).toHaveLength(1);
    const team = await club.all("profiles");
    expect(team.filter(({ role, active }) => role === "manager" && active)).toHaveLength(1);
  });
});

it("edits and deactivates a profile without an identifier, but has no password to reset", async () => {
  const { club, manager } = await staffed();
  const crew = await club.staff("bar", { staffLogin: null });
  await manager.does("editStaff", giveRoles(crew, ["door"]));
  await manager.does("setStaffActive", { userId: crew.id, active: false });
  const reply = await manager.send("resetStaffPassword", {
    userId: crew.id,
    password: "a fresh start",
  });
  expect(reply.reason).toBe("not_found");
});

describe("venue:create", () => {
  const options = () => ({
    project: projectId,
    name: "La Cave",
    city: "Lyon",
    timezone: "Europe/Paris",
    manager: "Zoé Martin",
  });

  it("makes a hidden venue whose manager can sign in, and never makes it twice", async () => {
    const created = await venueCreate(options());
    expect(created).toMatchObject({ exitCode: 0, login: "lacave.zoe" });
    expect((await signIn(created)).ok).toBe(true);

    expect(await venueCreate(options())).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining("lacave.zoe is taken"),
    });
    const { docs } = await dependencies.db
      .collection("venues")
      .where("name", "==", "La Cave")
      .get();
    expect(docs.map((doc) => doc.get("active"))).toEqual([false]);
  });

  it("names a bad option and writes nothing", async () => {
    const before = await fingerprint();
    expect(await venueCreate({ ...options(), timezone: "Europe/Lyon" })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining("--timezone is missing or not valid"),
    });
    expect(await fingerprint()).toEqual(before);
  });

  it("lets a locked-out manager back in, and nobody else", async () => {
    const { manager, waiter } = await staffed();
    const { login } = await manager.createLogin();
    await lockOut(login);
    expect((await signIn(await venueCreate({ project: projectId, reset: login }))).ok).toBe(true);

    const reset = (await waiter.createLogin()).login;
    expect((await venueCreate({ project: projectId, reset })).stderr).toContain(
      "No active manager",
    );
  });
});
