import { randomUUID } from "node:crypto";
import { readInbox } from "@banquette/dev/inbox";
import { HOUR, MINUTE } from "@banquette/domain/time";
import { handleSignIn } from "@banquette/functions/signIn/index";
import { countBy, range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { dependencies, fingerprint, newClub } from "./support/server";

const signIn = (payload, later = 0) =>
  handleSignIn({ ...dependencies, now: () => Date.now() + later }, payload);
const contentsOf = ({ token }) =>
  JSON.parse(Buffer.from(token.split(".")[1], "base64url").toString());
const reasons = async (replies) =>
  countBy(await Promise.all(replies), (reply) => reply.reason ?? "ok");

describe("staff", () => {
  test("an identifier in any case gives a token with the role, the venue and the epoch", async () => {
    const club = await newClub();
    const waiter = await club.staff("waiter", { epoch: 3 });
    const { login, password } = await waiter.createLogin();
    const reply = await signIn({ type: "staff", login: ` ${login.toUpperCase()} `, password });
    expect(contentsOf(reply)).toMatchObject({
      uid: waiter.id,
      claims: { role: "waiter", venueId: club.venue.id, epoch: 3 },
    });
    expect((await club.get("staffLogins", login)).passwordHash).toMatch(/^scrypt\$/);
  });

  test("a wrong password, an unknown identifier and a deactivated account look the same", async () => {
    const club = await newClub();
    const active = await (await club.staff("door")).createLogin();
    const dismissed = await (await club.staff("door", { active: false })).createLogin();
    for (const attempt of [
      { ...active, password: "wrong" },
      { ...active, login: "no/such one" },
      dismissed,
    ]) {
      expect(await signIn({ type: "staff", ...attempt })).toEqual({
        ok: false,
        reason: "wrong_credentials",
      });
    }
  });

  test("ten wrong passwords pause the account for five minutes, however fast they come", async () => {
    const login = {
      type: "staff",
      ...(await (await (await newClub()).staff("door")).createLogin()),
    };
    expect(await reasons(range(14).map(() => signIn({ ...login, password: "wrong" })))).toEqual({
      wrong_credentials: 10,
      too_many_attempts: 4,
    });
    expect(await signIn(login)).toMatchObject({ reason: "too_many_attempts" });
    expect(await signIn(login, 5 * MINUTE)).toMatchObject({ ok: true });
  });
});

describe("guests", () => {
  async function codeFor(email = `${randomUUID()}@guests.example`) {
    expect(await signIn({ type: "requestCode", email })).toEqual({ ok: true });
    const [code] = /\d{6}/.exec((await readInbox()).find(({ to }) => to.includes(email)).text);
    return { type: "redeemCode", email, code };
  }

  test("a mailed code, stored hashed, opens a verified guest account and works once", async () => {
    const redeem = await codeFor();
    const stored = await dependencies.db.collection("signInCodes").get();
    expect(stored.docs.map((doc) => doc.get("codeHash"))).toEqual([
      expect.stringMatching(/^scrypt\$/),
    ]);

    const details = { ...redeem, displayName: "Zoé", role: "manager" };
    expect(await reasons(range(3).map(() => signIn(details)))).toEqual({ ok: 1, code_expired: 2 });
    const { uid, emailVerified } = await dependencies.auth.getUserByEmail(redeem.email);
    expect(emailVerified).toBe(true);
    expect((await dependencies.db.doc(`profiles/${uid}`).get()).data()).toMatchObject({
      role: "guest",
      displayName: "Zoé",
    });
    expect(contentsOf(await signIn(await codeFor(redeem.email)))).toMatchObject({ uid });
  });

  test("a code lasts 10 minutes and 5 tries", async () => {
    const redeem = await codeFor();
    expect(await signIn(redeem, 10 * MINUTE)).toMatchObject({ reason: "code_expired" });
    const wrong = { ...redeem, code: redeem.code === "000000" ? "111111" : "000000" };
    expect(await reasons(range(8).map(() => signIn(wrong)))).toEqual({
      wrong_code: 5,
      code_expired: 3,
    });
    expect(await signIn(redeem)).toMatchObject({ reason: "code_expired" });
  });

  test("an address gets five codes an hour", async () => {
    const request = { type: "requestCode", email: `${randomUUID()}@guests.example` };
    expect(await reasons(range(6).map(() => signIn(request)))).toEqual({
      ok: 5,
      too_many_attempts: 1,
    });
    expect(await signIn(request, HOUR)).toEqual({ ok: true });
  });

  test("an unverified account that squats on the address is deleted", async () => {
    const redeem = await codeFor();
    const squatter = await dependencies.auth.createUser({
      email: redeem.email,
      password: randomUUID(),
    });
    expect(contentsOf(await signIn(redeem)).uid).not.toBe(squatter.uid);
    await expect(dependencies.auth.getUser(squatter.uid)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
  });
});

test("bad input gets invalid_input and writes nothing", async () => {
  const before = await fingerprint();
  for (const payload of [
    null,
    "staff",
    [],
    {},
    { type: "constructor" },
    { type: "staff", login: { $ne: "" }, password: "x" },
    { type: "staff", login: "door", password: "x".repeat(100_000) },
    { type: "requestCode", email: "a@guests.example\r\nBcc: b@guests.example" },
    { type: "requestCode", email: "a@guests.example, b@guests.example" },
    { type: "redeemCode", email: "a@guests.example", code: "12345" },
  ]) {
    expect(await signIn(payload)).toEqual({ ok: false, reason: "invalid_input" });
  }
  expect(await fingerprint()).toEqual(before);
});
