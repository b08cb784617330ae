import { expect, test } from "vitest";
import { meterFirestore } from "../support/meter";
import { SAMPLES } from "../support/samples";
import { setScene } from "../support/scene";
import { dependencies, newClub } from "../support/server";

const metered = meterFirestore(dependencies.db);

test.each([
  ["scanEntry", 2],
  ["placeOrder", 2],
  ["callWaiter", 2],
  ["setOrderStatus", 2],
  ["recordPayment", 2],
  // Its two reads run side by side.
  ["bookTable", 3],
])("%s makes %i requests to Firestore", async (type, roundTrips) => {
  const scene = await setScene(await newClub());
  const sender = SAMPLES[type].by[0] === "owner" ? scene.owner : scene.manager;
  const fields = await SAMPLES[type].fields(scene, sender.id);
  expect(await metered(() => sender.send(type, fields))).toMatchObject({
    result: { ok: true },
    roundTrips,
  });
});

test("once one guest has lost a table, the next is told in one request, and may book another", async () => {
  const club = await newClub();
  await club.book();
  const [first, second] = await Promise.all([club.guest(), club.guest()]);
  const book = (guest, table) =>
    guest.send("bookTable", {
      venueId: club.venue.id,
      eventId: club.event.id,
      tableId: table.id,
      partySize: 2,
    });
  await book(first, club.tables.T1);

  expect(await metered(() => book(second, club.tables.T1))).toMatchObject({
    result: { ok: false, reason: "table_taken" },
    roundTrips: 1,
  });
  expect(await book(second, club.tables.T2)).toMatchObject({ ok: true });
});
