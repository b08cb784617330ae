import { expect, test } from "vitest";
import { groupPasses } from "../booking/pass";
import { recapOf } from "../service/recap";
import { shiftChoices } from "../shift/startShift";
import { aBooking, anEvent, aTable } from "../test/builders";
import { DAY, HOUR } from "../time";
import { hasEnded, isBookable } from "./schedule";

const saturday = anEvent({ startsAt: Date.parse("2027-06-12T23:00+02:00") });

test("at 01:30 on Sunday, Saturday's event is still listed, bookable and upcoming", () => {
  const now = Date.parse("2027-06-13T01:30+02:00");
  const passes = [{ booking: aBooking(), event: saturday }];
  expect([hasEnded(saturday, now), isBookable(saturday, now)]).toEqual([false, true]);
  expect(groupPasses(passes, now)).toEqual({ upcoming: passes, past: [] });
  expect(groupPasses(passes, saturday.endsAt)).toEqual({ upcoming: [], past: passes });
});

test("a shift suggests the running event, then the next, and keeps last night on offer", () => {
  const sunday = anEvent({ id: "sunday", startsAt: saturday.startsAt + DAY });
  expect(shiftChoices([sunday, saturday], saturday.endsAt - 1).suggested).toBe(saturday);
  expect(shiftChoices([sunday, saturday], saturday.endsAt + HOUR)).toEqual({
    open: [saturday, sunday],
    suggested: sunday,
  });
});

test("a cancelled booking stays in the room for as long as it owes", () => {
  const idsOf = (booking) => recapOf([aTable()], [booking]).room.map(({ id }) => id);
  expect(idsOf(aBooking({ status: "cancelled", spendCents: 6_000 }))).toEqual(["booking", "table"]);
  expect(idsOf(aBooking({ status: "cancelled" }))).toEqual(["table"]);
});
