import { randomUUID } from "node:crypto";
import { emulatedDependencies, functionUrl } from "@banquette/dev/stack/emulated";
import { detailsOf } from "@banquette/domain/setup/events/details";
import { describe, expect, it } from "vitest";
import { createMediaStore } from "@/lib/mediaStore";
import { openClub } from "../support/club";
import { fingerprint, newClub } from "../support/server";

const PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==";
const SVG = btoa('<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>');

const jpegOf = (bytes) => Buffer.concat([Buffer.from("ffd8ff", "hex")], bytes).toString("base64");
const edit = (venue, change) => ({ before: venue, after: { ...venue, ...change } });
const hold = ({ id }) => ({
  tableId: id,
  before: { held: false, minSpendCents: null },
  after: { held: true, minSpendCents: null },
});

describe("branding", () => {
  it("is stored tidied, however it was typed", async () => {
    const club = await newClub();
    const typed = { name: " La Cave ", accentColor: "fc0", phone: "0033 1 99 00 00 02" };
    await (
      await club.staff("manager")
    ).does("editVenue", edit(club.venue, { ...typed, active: false }));
    expect(await club.get("venues", club.venue.id)).toEqual({
      ...club.venue,
      name: "La Cave",
      accentColor: "#FFCC00",
      phone: "+33 1 99 00 00 02",
    });
  });

  it.each([
    { timezone: "Europe/Lyon" },
    { timezone: "+01:00" },
    { primaryColor: "#11223344" },
    { phone: "12" },
    { logoUrl: "http://pictures.example/logo.png" },
    { logoUrl: `data:image/svg+xml;base64,${SVG}` },
  ])("refuses %j", async (change) => {
    const club = await newClub();
    const reply = await (await club.staff("manager")).send("editVenue", edit(club.venue, change));
    expect(reply.reason).toBe("invalid_input");
  });

  it("keeps two managers' edits to different fields, and refuses a stale one to the same", async () => {
    const club = await newClub();
    const [one, other] = await Promise.all([club.staff("manager"), club.staff("manager")]);
    await Promise.all([
      one.does("editVenue", edit(club.venue, { name: "La Cave" })),
      other.does("editVenue", edit(club.venue, { city: "Lyon" })),
    ]);
    const stale = await other.send("editVenue", edit(club.venue, { name: "Le Toit" }));
    expect(stale.reason).toBe("edited_elsewhere");
    expect(await club.get("venues", club.venue.id)).toMatchObject({
      name: "La Cave",
      city: "Lyon",
    });
  });
});

it("switches a venue live only once there is something to book", async () => {
  const club = await newClub({ venue: { active: false }, event: { status: "draft" } });
  const manager = await club.staff("manager");
  expect((await manager.send("setVenueLive", { live: true })).reason).toBe("setup_incomplete");
  await manager.does("publishEvent", { eventId: club.event.id });
  await expect(club.book()).rejects.toThrow("event_closed");
  await manager.does("setVenueLive", { live: true });
  expect((await club.book()).booking.status).toBe("confirmed");
});

it("still lets booked guests in once the venue is hidden", async () => {
  const club = await newClub();
  const [manager, door, { booking }] = await Promise.all([
    club.staff("manager"),
    club.staff("door"),
    club.book(),
  ]);
  await manager.does("setVenueLive", { live: false });
  await door.does("scanEntry", { eventId: booking.eventId, code: booking.entryCode });
  expect((await club.get("bookings", booking.id)).status).toBe("checked_in");
});

it("lets a manager touch nothing of another venue, whatever ids are sent", async () => {
  const [own, other] = await Promise.all([newClub(), newClub()]);
  const [manager, waiter, guest] = await Promise.all([
    own.staff("manager"),
    other.staff("waiter"),
    other.guest(),
  ]);
  await waiter.createLogin();
  const pictureId = await (await other.staff("manager")).does("uploadPicture", { base64: PNG });
  const draft = await other.addEvent({ status: "draft" });
  const eventId = draft.id;
  const details = { ...detailsOf(draft, "Europe/Paris"), date: "2099-06-12" };
  const account = { displayName: "Mole", roles: ["manager"], password: "let me in please" };

  const attempts = [
    ["createEvent", { ...details, publish: true, id: eventId }],
    ["editEvent", { eventId, ...edit(details, { title: "Mine" }) }],
    ["publishEvent", { eventId }],
    ["deleteDraft", { eventId }],
    ["copyEvent", { eventId, weeks: 1, publish: true }],
    ["editEventTables", { eventId, edits: [hold(own.tables.T1)] }],
    ["editEventTables", { eventId: own.event.id, edits: [hold(other.tables.T1)] }],
    ["uploadPicture", { base64: jpegOf(9), id: pictureId }],
    ...[waiter.id, guest.id].flatMap((userId) => [
      ["createStaff", { ...account, login: "mole", id: userId }],
      ["editStaff", { userId, before: waiter.profile, after: account }],
      ["resetStaffPassword", { userId, ...account }],
      ["setStaffActive", { userId, active: false }],
    ]),
  ];
  const before = await fingerprint();
  for (const [type, fields] of attempts) {
    expect(await manager.send(type, fields), type).toEqual({ ok: false, reason: "not_allowed" });
  }
  expect(await fingerprint()).toEqual(before);

  const venueId = other.venue.id;
  await manager.does("editVenue", { venueId, ...edit(own.venue, { id: venueId, name: "Mine" }) });
  await manager.does("setVenueLive", { venueId, live: false });
  await manager.does("createEvent", { ...details, venueId, publish: true });
  expect(await other.get("venues", venueId)).toEqual(other.venue);
  expect(await other.all("events")).toHaveLength(2);
});

it("refuses input past each limit, and writes nothing", async () => {
  const club = await newClub();
  const manager = await club.staff("manager");
  const eventId = club.event.id;
  const held = hold(club.tables.T1);
  const before = await fingerprint();

  for (const [type, fields, reason = "invalid_input"] of [
    ["editVenue", edit(club.venue, { name: "x".repeat(1_000_000) })],
    ["editVenue", edit(club.venue, { logoUrl: `https://${"x.".repeat(500_000)}example` })],
    ["copyEvent", { eventId, weeks: 13, publish: true }],
    ["editEventTables", { eventId, edits: Array(100_000).fill(held) }],
    [
      "editEventTables",
      { eventId, edits: [{ ...held, after: { held: false, minSpendCents: 100_000_001 } }] },
    ],
    ["resetStaffPassword", { userId: manager.id, password: "x".repeat(129) }],
    ["uploadPicture", { base64: jpegOf(500_001) }, "picture_too_large"],
    ["uploadPicture", { base64: SVG }, "not_a_picture"],
    ["uploadPicture", { base64: "/9j/<script>" }, "not_a_picture"],
  ]) {
    expect(await manager.send(type, fields), type).toEqual({ ok: false, reason });
  }
  expect(await fingerprint()).toEqual(before);
});

describe("the media endpoint", () => {
  const deployed = emulatedDependencies();
  const { urlFor } = createMediaStore(functionUrl("").slice(0, -1));

  it.each([
    ["image/png", PNG],
    ["image/jpeg", jpegOf(499_000)],
  ])("serves an uploaded %s for caches to keep", async (type, base64) => {
    const manager = await (await openClub(deployed, { venue: { active: false } })).staff("manager");
    const { url } = await manager.send("uploadPicture", { base64 });
    const response = await fetch(urlFor(url));

    expect(Object.fromEntries(response.headers)).toMatchObject({
      "content-type": type,
      "cache-control": "public, max-age=31536000, immutable",
      "x-content-type-options": "nosniff",
    });
    expect(Buffer.from(await response.arrayBuffer()).toString("base64")).toBe(base64);
  });

  it("serves nothing else, even if it got stored", async () => {
    const id = randomUUID();
    await deployed.db.doc(`media/${id}`).set({ venueId: "venue", base64: SVG });
    for (const path of [id, randomUUID(), "", "not_an.id"]) {
      const response = await fetch(urlFor(`/media/${path}`));
      expect([response.status, await response.text()], path).toEqual([404, "Not Found"]);
    }
  });
});
