import { followProfile } from "@banquette/functions/account/followProfile";
import { gatherData } from "@banquette/functions/account/gatherData";
import { expect, test } from "vitest";
import { dependencies, newClub } from "../support/server";
import { aRegular } from "./regular";

test("the latest name and phone reach upcoming bookings, and past ones keep theirs", async () => {
  const { club, guest, bookingId, upcomingId } = await aRegular();
  const { profile } = guest;
  club.setTime(club.event.endsAt);
  await club.put("profiles", { ...profile, displayName: "Latest", phone: "+33 6 39 98 00 09" });

  const earlierEdit = { before: profile, after: { ...profile, displayName: "Earlier" } };
  await followProfile(club.dependencies, earlierEdit);

  expect(await club.get("bookings", upcomingId)).toMatchObject({
    guestName: "Latest",
    guestPhone: "+33 6 39 98 00 09",
    revision: 2,
  });
  expect(await club.get("bookings", bookingId)).toMatchObject({ guestName: profile.displayName });
});

test("an export holds all of a guest's data, and nothing of other guests or of staff", async () => {
  const { club, guest, email, waiter, pay } = await aRegular();
  const neighbour = await club.book({ tableId: club.tables.T2.id });
  await pay();

  const { json } = await gatherData(dependencies, guest.caller);

  expect(JSON.parse(json)).toMatchObject({
    profile: { email, displayName: "Odile Habituée" },
    venues: [{ name: club.venue.name }],
    events: Array(2).fill({ title: "Nuit Blanche" }),
    bookings: Array(2).fill({ tableLabel: "T1", createdAt: expect.stringMatching(/^\d{4}-.+Z$/) }),
    orders: Array(2).fill({ note: "nut allergy" }),
    payments: [{ amountCents: 1_600 }],
    waiterCalls: [{ guestId: guest.id }],
    notices: [{ kind: "booking_confirmed" }],
    devices: [{ token: "push-token" }],
    usage: [{ events: ["screen:/profile"] }],
  });
  for (const other of [neighbour.guest.id, waiter.id, waiter.profile.nickname]) {
    expect(json).not.toContain(other);
  }
});

test("staff export their shifts for as long as their sign-in is current", async () => {
  const club = await newClub();
  const door = await club.staff("door");
  await door.does("startShift", { eventId: club.event.id, role: "door", nickname: "Lou" });
  const { json } = await gatherData(dependencies, door.caller);
  expect(JSON.parse(json)).toMatchObject({ shifts: [{ nickname: "Lou" }], bookings: [] });

  await club.put("profiles", { ...door.profile, epoch: 1 });
  await expect(gatherData(dependencies, door.caller)).rejects.toThrow("Sign in again");
  await club.put("profiles", { ...door.profile, active: false });
  expect(await gatherData(dependencies, door.caller)).toEqual({ ok: false, reason: "not_allowed" });
  await expect(gatherData(dependencies, null)).rejects.toThrow("Sign in first");
});
