import { randomUUID } from "node:crypto";
import { DAY } from "@banquette/domain/time";
import { expect, test } from "vitest";
import { lineOf } from "../support/club";
import { dependencies, fingerprint, newClub } from "../support/server";

async function tableOwing() {
  const club = await newClub();
  const [{ guest, booking }, waiter] = await Promise.all([club.seat(), club.staff("waiter")]);
  const order = { bookingId: booking.id, lines: [lineOf(club.menu.rose)] };
  await waiter.does("placeOrder", order);
  const payment = { id: randomUUID(), bookingId: booking.id, method: "cash", amountCents: 8500 };
  return { club, guest, waiter, order, payment, stored: () => club.get("bookings", booking.id) };
}

test("the sender's repeat gets the first answer, and anyone else's is refused", async () => {
  const { club, waiter, payment } = await tableOwing();
  const colleague = await club.staff("waiter");
  const first = await waiter.send("recordPayment", payment);
  const before = await fingerprint();

  expect(await waiter.send("recordPayment", { ...payment, happened: true })).toEqual(first);
  expect(await colleague.send("recordPayment", payment)).toEqual({
    ok: false,
    reason: "not_allowed",
  });
  expect(await fingerprint()).toEqual(before);
});

test("a repeat that outlives its receipt still does not count twice", async () => {
  const { waiter, payment, stored } = await tableOwing();
  await waiter.send("recordPayment", payment);
  await dependencies.db.doc(`receipts/${payment.id}`).delete();
  expect(await waiter.send("recordPayment", { ...payment, happened: true })).toMatchObject({
    ok: false,
  });
  expect(await stored()).toMatchObject({ paidCents: 8500 });
});

test("a refusal stands against a delayed copy, and only `happened` overturns it", async () => {
  const { club, waiter, order, payment, stored } = await tableOwing();
  const tooMuch = { ...payment, amountCents: 20_000 };
  expect(await waiter.send("recordPayment", tooMuch)).toMatchObject({ reason: "already_paid" });
  for (let round = 0; round < 2; round++) await waiter.does("placeOrder", order);

  expect(await waiter.send("recordPayment", tooMuch)).toMatchObject({ reason: "already_paid" });
  expect(await waiter.send("recordPayment", { ...tooMuch, happened: true })).toMatchObject({
    ok: true,
  });
  expect(await waiter.send("recordPayment", tooMuch)).toMatchObject({ ok: true });
  expect(await stored()).toMatchObject({ paidCents: 20_000 });
  expect(await club.all("payments")).toHaveLength(1);
});

test("`happened` means nothing from a guest, and lifts no input check", async () => {
  const { club, guest, waiter, order, payment, stored } = await tableOwing();
  await club.put("menuItems", { ...club.menu.rose, available: false });
  expect(await guest.send("placeOrder", { ...order, happened: true })).toMatchObject({
    reason: "unavailable",
  });
  expect(
    await waiter.send("recordPayment", { ...payment, amountCents: -5, happened: true }),
  ).toMatchObject({ reason: "invalid_input" });
  expect(await stored()).toMatchObject({ spendCents: 8500, paidCents: 0 });
});

test("cash from a dismissed waiter is filed for the manager, once, and changes no bill", async () => {
  const { club, waiter, payment, stored } = await tableOwing();
  await club.put("profiles", { ...waiter.profile, active: false, epoch: 1 });
  for (let copy = 0; copy < 2; copy++) {
    expect(await waiter.send("recordPayment", { ...payment, happened: true })).toMatchObject({
      reason: "not_allowed",
    });
  }
  expect(await stored()).toMatchObject({ paidCents: 0 });
  expect(await club.all("conflicts")).toMatchObject([
    { applied: false, tableLabel: "T1", command: { amountCents: 8500 } },
  ]);
});

test("what another venue's waiter claims is filed at their own venue, with nothing of ours", async () => {
  const { club, payment } = await tableOwing();
  const other = await newClub();
  await (await other.staff("waiter")).send("recordPayment", { ...payment, happened: true });
  expect(await club.all("conflicts")).toEqual([]);
  expect(await other.all("conflicts")).toMatchObject([
    { applied: false, tableLabel: null, eventId: null },
  ]);
});

test("an outdated token throws, so that the phone keeps the command", async () => {
  const { club, waiter, payment } = await tableOwing();
  await club.put("profiles", { ...waiter.profile, epoch: 1 });
  await expect(waiter.send("recordPayment", payment)).rejects.toMatchObject({
    code: "unauthenticated",
  });
});

test("a phone's clock dates a record, but never into the future", async () => {
  const { club, waiter, payment } = await tableOwing();
  const now = Date.now();
  club.setTime(now);
  await waiter.send("recordPayment", { ...payment, madeAt: now + DAY });
  expect(await club.all("payments")).toMatchObject([{ createdAt: now }]);
});
