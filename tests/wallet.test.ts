import { createHash } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { emulatedDependencies, functionUrl } from "@banquette/dev/stack/emulated";
import { newWalletCredentials } from "@banquette/dev/stack/walletCredentials";
import { DOORS_OPEN } from "@banquette/domain/test/builders";
import { DAY } from "@banquette/domain/time";
import { issuePass } from "@banquette/functions/wallet/issuePass";
import { signerOf } from "@banquette/functions/wallet/signer";
import { execa } from "execa";
import { strFromU8, unzipSync } from "fflate";
import { expect, onTestFinished, test } from "vitest";
import { openClub } from "./support/club";

// The project that the Functions emulator serves.
const dependencies = emulatedDependencies();
const NOW = DOORS_OPEN - DAY;
const credentials = newWalletCredentials(NOW + 30 * DAY);

async function idTokenOf(guest) {
  const api = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`;
  const response = await fetch(`${api}/accounts:signInWithPassword?key=demo`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(await guest.createLogin()),
  });
  return (await response.json()).idToken;
}

async function booked({ venue = {}, event = {}, party = {}, profile = {} } = {}) {
  const club = await openClub(dependencies, { venue, event: { startsAt: DOORS_OPEN, ...event } });
  club.setTime(NOW);
  const { guest, booking } = await club.book(party, profile);
  const idToken = await idTokenOf(guest);
  const issue = (signing = credentials) =>
    issuePass(club.dependencies, signing && { ...signing, images: { "icon.png": Buffer.of(1) } }, {
      idToken,
      bookingId: booking.id,
    });
  return { club, guest, booking, idToken, issue };
}

const download = (bookingId, idToken) =>
  fetch(`${functionUrl("walletPass")}?bookingId=${encodeURIComponent(bookingId)}`, {
    headers: idToken ? { Authorization: `Bearer ${idToken}` } : {},
  });

const jsonIn = (files, name) => JSON.parse(strFromU8(files[name]));
const contentOf = ({ file }) => jsonIn(unzipSync(file), "pass.json");

/** Has OpenSSL check the signature over the manifest, up to the authority that it encloses. */
async function isSigned(files) {
  const cwd = await mkdtemp(path.join(tmpdir(), "pass-"));
  onTestFinished(() => rm(cwd, { recursive: true }));
  for (const name of ["signature", "manifest.json"])
    await writeFile(path.join(cwd, name), files[name]);
  const run = execa({ cwd, reject: false });
  await run`openssl pkcs7 -inform DER -in signature -print_certs -out chain.pem`;
  const { failed } =
    await run`openssl smime -verify -binary -inform DER -in signature -content manifest.json -CAfile chain.pem`;
  return !failed;
}

test("acceptance 5: the function's pass is whole, is signed, and carries the booking's code", async () => {
  const { booking, idToken } = await booked();
  expect(await (await fetch(functionUrl("walletPass"))).json()).toEqual({ offered: true });

  const response = await download(booking.id, idToken);

  expect(response.headers.get("Content-Type")).toBe("application/vnd.apple.pkpass");
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const listed = ["icon.png", "icon@2x.png", "icon@3x.png", "pass.json"];
  expect(Object.keys(files).sort()).toEqual([...listed, "manifest.json", "signature"].sort());
  expect(jsonIn(files, "manifest.json")).toEqual(
    Object.fromEntries(
      listed.map((name) => [name, createHash("sha1").update(files[name]).digest("hex")]),
    ),
  );
  expect(await isSigned(files)).toBe(true);
  expect(await isSigned({ ...files, "manifest.json": "{}" })).toBe(false);
  expect(jsonIn(files, "pass.json")).toMatchObject({
    formatVersion: 1,
    passTypeIdentifier: "pass.example.banquette",
    teamIdentifier: "DEVTEAM000",
    barcodes: [{ format: "PKBarcodeFormatQR", message: booking.entryCode }],
  });
});

test("only a booking's own guest gets its pass", async () => {
  const { club, booking, idToken } = await booked();

  expect((await download(booking.id, null)).status).toBe(401);
  expect((await download(booking.id, await idTokenOf(await club.guest()))).status).toBe(404);
  expect((await download("not/an id", idToken)).status).toBe(404);
});

test("a pass has the venue's colours and clock, and the guest's language", async () => {
  const { issue } = await booked({
    venue: { primaryColor: "#000000", accentColor: "#D4AF37" },
    profile: { language: "fr" },
  });

  expect(contentOf(await issue())).toMatchObject({
    formatVersion: 1,
    backgroundColor: "rgb(0, 0, 0)",
    foregroundColor: "rgb(255, 255, 255)",
    labelColor: "rgb(212, 175, 55)",
    relevantDate: "2027-06-12T21:30:00.000Z",
    relevantDates: [{ startDate: "2027-06-12T21:30:00.000Z" }],
    expirationDate: "2027-06-13T03:30:00.000Z",
    eventTicket: {
      secondaryFields: [
        { value: "sam. 12 juin 2027" },
        { label: "Horaires", value: "23:30 – 05:30" },
      ],
    },
  });
});

test("a yellow venue with a white accent gets black text", async () => {
  const { issue } = await booked({ venue: { primaryColor: "#FFEE00", accentColor: "#FFFFFF" } });

  expect(contentOf(await issue())).toMatchObject({
    foregroundColor: "rgb(0, 0, 0)",
    labelColor: "rgb(0, 0, 0)",
  });
});

test.each(['<a href="tel:1">Zoé</a> "}, %@ \\ 🎂', "007", "2027-06-12"])(
  "what people typed stays text: %s",
  async (typed) => {
    const { issue } = await booked({
      venue: { name: typed },
      event: { title: typed },
      party: { request: typed },
      profile: { displayName: typed },
    });

    const { logoText, eventTicket } = contentOf(await issue());

    expect(logoText).toBe(typed);
    expect(eventTicket.primaryFields).toEqual([{ key: "event", label: "Event", value: typed }]);
    expect(eventTicket.auxiliaryFields[0]).toEqual({ key: "guest", label: "Name", value: typed });
    expect(eventTicket.backFields[1]).toEqual({
      key: "request",
      label: "Request",
      value: typed,
      dataDetectorTypes: [],
    });
  },
);

test("a pass keeps its serial number until something that it shows changes", async () => {
  const { club, booking, issue } = await booked();
  const serial = async () => contentOf(await issue()).serialNumber;
  const first = await serial();
  await club.put("bookings", { ...booking, spendCents: 800 });
  expect(await serial()).toBe(first);

  for (const [collection, doc, change] of [
    ["bookings", booking, { tableLabel: "T7" }],
    ["bookings", booking, { guestName: "Zoé Nouvelle" }],
    ["bookings", booking, { request: "cake" }],
    ["events", club.event, { endsAt: club.event.endsAt + DAY }],
    ["events", club.event, { title: "Italo" }],
    ["venues", club.venue, { name: "La Cave" }],
  ]) {
    await club.put(collection, { ...doc, ...change });
    expect(await serial(), JSON.stringify(change)).not.toBe(first);
    await club.put(collection, doc);
  }
});

test("a cancelled booking gets no pass", async () => {
  const { guest, booking, issue } = await booked();
  await guest.does("cancelBooking", { bookingId: booking.id });

  expect(await issue()).toMatchObject({ ok: false, reason: "booking_closed" });
});

test("with no certificate there is no pass", async () => {
  const { issue } = await booked();

  expect(await issue(null)).toMatchObject({ ok: false, reason: "unavailable" });
});

test.each([
  ["an expired certificate", newWalletCredentials(NOW - DAY), /expired on Jun 10/],
  ["another certificate's key", { ...credentials, key: newWalletCredentials().key }, /WALLET_KEY/],
  ["a missing chain", { ...credentials, certificates: "" }, /WWDR/],
])("%s gives a clear error and no broken pass", async (_, broken, advice) => {
  const { issue } = await booked();

  expect(await issue(broken)).toEqual({ ok: false, reason: "unavailable", status: 503 });
  expect(() => signerOf(broken, NOW)).toThrow(advice);
});
