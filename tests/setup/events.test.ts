import { detailsOf } from "@banquette/domain/setup/events/details";
import { sameChangeFor } from "@banquette/domain/setup/events/editEventTables";
import { DAY, HOUR } from "@banquette/domain/time";
import { describe, expect, it } from "vitest";
import { newClub } from "../support/server";

const NEW_YEAR = Date.parse("2027-01-01T12:00Z");
const FRIDAY = {
  title: "Disco",
  description: "",
  address: "",
  coverUrl: "",
  date: "2027-06-11",
  opens: "23:00",
  closes: "05:00",
};
const USUAL = { held: false, minSpendCents: null };

const hoursOf = ({ startsAt, endsAt }) =>
  [startsAt, endsAt].map((at) => `${new Date(at).toISOString().slice(0, 16)}Z`);

async function planning(venue = {}) {
  const club = await newClub({ venue });
  club.setTime(NEW_YEAR);
  const [manager, colleague] = await Promise.all([club.staff("manager"), club.staff("manager")]);
  const create = async (fields = {}) =>
    club.get("events", await manager.does("createEvent", { ...FRIDAY, publish: true, ...fields }));
  const edit = (event, change, sender = manager) => {
    const before = detailsOf(event, club.venue.timezone);
    return sender.send("editEvent", { eventId: event.id, before, after: { ...before, ...change } });
  };
  const copy = async ({ id }, weeks, sender = manager) => {
    const { eventIds = [] } = await sender.send("copyEvent", {
      eventId: id,
      weeks,
      publish: false,
    });
    return Promise.all(eventIds.map((copyId) => club.get("events", copyId)));
  };
  const setTerms = (event, table, change, sender = manager) =>
    sender.send("editEventTables", {
      eventId: event.id,
      edits: [{ tableId: table.id, before: USUAL, after: { ...USUAL, ...change } }],
    });
  return { club, manager, colleague, create, edit, copy, setTerms };
}

describe("an event's hours", () => {
  it("run from Friday 23:00 into Saturday 05:00", async () => {
    const { create } = await planning();
    expect(hoursOf(await create())).toEqual(["2027-06-11T21:00Z", "2027-06-12T03:00Z"]);
  });

  it("are read on the venue's clock, and may fit in one day", async () => {
    const { create } = await planning({ timezone: "America/Martinique" });
    const event = await create({ opens: "00:00", closes: "06:00" });
    expect(hoursOf(event)).toEqual(["2027-06-11T04:00Z", "2027-06-11T10:00Z"]);
  });

  it.each([
    [{ date: "2027-03-28", opens: "02:30" }, "time_skipped"],
    [{ date: "2027-03-27", closes: "02:30" }, "time_skipped"],
    [{ date: "2026-12-30" }, "time_passed"],
    [{ date: "2027-02-30" }, "invalid_input"],
    [{ date: "0027-06-11" }, "invalid_input"],
    [{ opens: "24:00" }, "invalid_input"],
    [{ title: " " }, "invalid_input"],
    [{ description: "x".repeat(2_001) }, "invalid_input"],
    [{ coverUrl: "javascript:alert(1)" }, "invalid_input"],
  ])("refuse bad input, case %#", async (fields, reason) => {
    const { club, manager } = await planning();
    const reply = await manager.send("createEvent", { ...FRIDAY, publish: true, ...fields });
    expect(reply).toEqual({ ok: false, reason });
    expect(await club.all("events")).toEqual([club.event]);
  });

  it.each(["2027-10-31T00:30Z", "2027-10-31T01:30Z"])(
    "stay at %s, one of two 02:30s, when only the title changes",
    async (start) => {
      const { club, edit } = await planning();
      const event = await club.addEvent({ startsAt: Date.parse(start) });
      await edit(event, { title: "Halloween" });
      expect(await club.get("events", event.id)).toEqual({ ...event, title: "Halloween" });
    },
  );
});

describe("an event that has started", () => {
  it("can run longer, but is neither moved to another day nor put off", async () => {
    const { club, create, edit } = await planning();
    const event = await create({ opens: "21:00" });
    club.setTime(event.startsAt + HOUR);
    for (const change of [{ date: "2027-06-18" }, { opens: "23:00" }]) {
      expect(await edit(event, change)).toEqual({ ok: false, reason: "event_under_way" });
    }
    expect(await edit(event, { closes: "06:00" })).toEqual({ ok: true });
  });

  it("is still moved if it is only a draft", async () => {
    const { club, create, edit } = await planning();
    const draft = await create({ publish: false });
    club.setTime(draft.startsAt + HOUR);
    expect(await edit(draft, { date: "2027-06-18" })).toEqual({ ok: true });
  });
});

it("one form makes one event, which a late draft does not unpublish", async () => {
  const { club, manager } = await planning();
  const eventId = crypto.randomUUID();
  const send = (fields, sender = manager) =>
    sender.send("createEvent", { ...FRIDAY, eventId, ...fields });
  await send({ publish: false });
  expect((await send({ publish: true }, (await planning()).manager)).reason).toBe("not_allowed");
  expect(await send({ publish: true, title: "Italo" })).toEqual({ ok: true, eventId });
  expect((await send({ publish: false })).reason).toBe("already_created");

  expect((await club.all("events")).filter(({ id }) => id !== club.event.id)).toMatchObject([
    { id: eventId, title: "Italo", status: "published" },
  ]);
});

describe("copying", () => {
  it("keeps 23:00 in Paris across the change to summer time", async () => {
    const { create, copy } = await planning();
    const original = await create({ date: "2027-03-27" });
    const [copied] = await copy(original, 1);
    expect(hoursOf(original)).toEqual(["2027-03-27T22:00Z", "2027-03-28T03:00Z"]);
    expect(hoursOf(copied)).toEqual(["2027-04-03T21:00Z", "2027-04-04T03:00Z"]);
    expect(copied).toMatchObject({ title: "Disco", status: "draft" });
  });

  it("brings a past night to its next weekday", async () => {
    const { club, create, copy } = await planning();
    const original = await create();
    club.setTime(original.startsAt + 21 * DAY - HOUR);
    expect(hoursOf((await copy(original, 1))[0])[0]).toBe("2027-07-02T21:00Z");
  });

  it("doubles no week, even when two managers copy at once", async () => {
    const { colleague, create, copy } = await planning();
    const original = await create();
    const made = await Promise.all([copy(original, 2), copy(original, 3, colleague)]);
    expect(made.flat()).toHaveLength(3);
  });
});

describe("a draft", () => {
  it("takes bookings only once it is published, and can then no longer be deleted", async () => {
    const { club, manager, create } = await planning();
    const { id: eventId } = await create({ publish: false });
    await expect(club.book({ eventId })).rejects.toThrow("event_closed");
    await manager.does("publishEvent", { eventId });
    await club.book({ eventId });
    expect((await manager.send("deleteDraft", { eventId })).reason).toBe("already_published");
  });

  it("is not a way back for a cancelled event", async () => {
    const { manager, create, edit } = await planning();
    const event = await create();
    await manager.does("cancelEvent", { eventId: event.id });
    expect((await manager.send("publishEvent", { eventId: event.id })).reason).toBe("event_locked");
    expect((await edit(event, { title: "Back on" })).reason).toBe("event_locked");
  });
});

describe("two managers at once", () => {
  it("both keep their edits to different fields and tables", async () => {
    const { club, colleague, create, edit, setTerms } = await planning();
    const { T1, T2 } = club.tables;
    const event = await create();
    await Promise.all([
      edit(event, { title: "Italo" }),
      edit(event, { closes: "06:00" }, colleague),
      setTerms(event, T1, { held: true }),
      setTerms(event, T2, { held: true }, colleague),
    ]);
    expect(await club.get("events", event.id)).toMatchObject({
      title: "Italo",
      endsAt: event.endsAt + HOUR,
      heldTableIds: expect.arrayContaining([T1.id, T2.id]),
    });
  });

  it("have the second edit to one field refused", async () => {
    const { club, colleague, create, edit } = await planning();
    const event = await create();
    const replies = await Promise.all([
      edit(event, { title: "A" }),
      edit(event, { title: "B" }, colleague),
    ]);
    expect(replies).toContainEqual({ ok: false, reason: "edited_elsewhere" });
    expect((await club.get("events", event.id)).title).toBe(replies[0].ok ? "A" : "B");
  });
});

describe("a night's tables", () => {
  it("cannot be booked while held back", async () => {
    const { club, create, setTerms } = await planning();
    const event = await create();
    await setTerms(event, club.tables.T1, { held: true });
    await expect(club.book({ eventId: event.id })).rejects.toThrow("table_taken");
  });

  it("take a new minimum spend for later bookings only", async () => {
    const { club, manager, create } = await planning();
    const { T1, T2 } = club.tables;
    const event = await create();
    const earlier = await club.book({ eventId: event.id });
    const change = { before: USUAL, after: { ...USUAL, minSpendCents: 30_000 } };
    await manager.does("editEventTables", {
      eventId: event.id,
      edits: sameChangeFor([T1, T2], event, change),
    });

    const later = await club.book({ eventId: event.id, tableId: T2.id });
    expect(later.booking.minSpendCents).toBe(30_000);
    expect(await club.get("bookings", earlier.booking.id)).toEqual(earlier.booking);
  });
});
