import { HOUR } from "@banquette/domain/time";
import { expect, test } from "vitest";
import { lineOf } from "../support/club";
import { newClub } from "../support/server";

async function vipTable(options = {}) {
  const club = await newClub(options);
  const [{ booking }, waiter, manager] = await Promise.all([
    club.book({ tableId: club.tables.V1.id }),
    club.staff("waiter"),
    club.staff("manager", { nickname: "Boss" }),
  ]);
  const bill = { bookingId: booking.id, reason: "A mistake" };
  const order = (qty) =>
    waiter.does("placeOrder", { ...bill, lines: [lineOf(club.menu.champagne, qty)] });
  return { club, waiter, manager, bill, order, stored: () => club.get("bookings", booking.id) };
}

test("a waiter voids while the order is new, a manager afterwards, and no amount is edited", async () => {
  const { club, waiter, manager, bill, order, stored } = await vipTable();
  const orderId = await order(2);
  const oneBottle = { ...bill, orderId, quantities: [1] };
  await waiter.does("voidOrder", oneBottle);
  await manager.does("setOrderStatus", { orderId, from: "new", to: "preparing" });
  expect(await waiter.send("voidOrder", oneBottle)).toMatchObject({ reason: "needs_manager" });
  const id = await manager.does("voidOrder", oneBottle);
  expect(await manager.send("voidOrder", oneBottle)).toMatchObject({ reason: "already_corrected" });

  expect(await stored()).toMatchObject({ spendCents: 0 });
  expect(await club.get("orders", orderId)).toMatchObject({
    totalCents: 24_000,
    lines: [{ qty: 2 }],
  });
  expect(await club.get("corrections", id)).toMatchObject({
    nickname: "Boss",
    reason: "A mistake",
    amountCents: 12_000,
  });
  expect(JSON.stringify(await club.all("orders"))).not.toContain("A mistake");
});

test("a payment is reversed once, and a refund gives back only what is owed", async () => {
  const { waiter, manager, bill, order, stored } = await vipTable();
  await order(1);
  const byCard = (amountCents) => ({ ...bill, method: "card", amountCents });
  const paymentId = await waiter.does("recordPayment", byCard(12_000));
  const reversalId = await manager.does("reversePayment", { ...bill, paymentId });
  for (const id of [paymentId, reversalId]) {
    expect(await manager.send("reversePayment", { ...bill, paymentId: id })).toMatchObject({
      reason: "already_corrected",
    });
  }

  await waiter.does("recordPayment", byCard(12_000));
  expect(await manager.send("compBill", byCard(12_001))).toMatchObject({
    reason: "more_than_bill",
  });
  await manager.does("compBill", byCard(2_000));
  expect(await manager.send("recordRefund", byCard(2_001))).toMatchObject({
    reason: "more_than_owed",
  });
  await manager.does("recordRefund", byCard(2_000));
  expect(await stored()).toMatchObject({ spendCents: 10_000, paidCents: 10_000 });
});

test("a mistaken comp is taken back, in part or whole, and frees its order to be voided", async () => {
  const { club, manager, bill, order, stored } = await vipTable();
  const bottle = { ...bill, orderId: await order(1), quantities: [1] };
  await manager.does("compBill", { ...bill, amountCents: 10_000 });
  expect(await manager.send("voidOrder", bottle)).toMatchObject({ reason: "more_than_bill" });

  const id = await manager.does("reverseComp", { ...bill, amountCents: 9_000 });
  expect(await club.get("corrections", id)).toMatchObject({ kind: "comp", amountCents: -9_000 });
  expect(await manager.send("reverseComp", { ...bill, amountCents: 1_001 })).toMatchObject({
    reason: "more_than_comped",
  });
  await manager.does("reverseComp", { ...bill, amountCents: 1_000 });
  expect(await stored()).toMatchObject({ spendCents: 12_000, waivedCents: 0 });

  await manager.does("voidOrder", bottle);
  expect(await stored()).toMatchObject({ spendCents: 0 });
});

test("a table under its minimum closes only once the shortfall is added or waived", async () => {
  const { waiter, manager, bill, order } = await vipTable();
  await order(4);
  await manager.does("compBill", { ...bill, amountCents: 8_000 });
  await waiter.does("recordPayment", { ...bill, method: "card", amountCents: 40_000 });
  expect(await waiter.send("closeBooking", bill)).toMatchObject({ reason: "under_minimum" });

  // The comp does not come back as a shortfall.
  expect(await waiter.send("chargeShortfall", { ...bill, amountCents: 10_000 })).toMatchObject({
    reason: "shortfall_changed",
  });
  await waiter.does("chargeShortfall", { ...bill, amountCents: 2_000 });
  expect(await manager.send("waiveShortfall", bill)).toMatchObject({ reason: "shortfall_changed" });
  await waiter.does("recordPayment", { ...bill, method: "card", amountCents: 2_000 });
  expect(await waiter.send("closeBooking", bill)).toMatchObject({ ok: true });
});

test("a drawer holds the night's payments and tips, but no earlier deposit and no mistake", async () => {
  const { club, waiter, manager, bill, order } = await vipTable({
    event: { startsAt: Date.now() + HOUR },
  });
  const inCash = (amountCents, tipCents) => ({ ...bill, method: "cash", amountCents, tipCents });
  const shift = { eventId: club.event.id, role: "waiter", nickname: "Max" };
  const count = {
    eventId: club.event.id,
    staffId: waiter.id,
    floatCents: 5_000,
    cashCents: 0,
    cardCents: 0,
  };
  await waiter.does("startShift", shift);
  await waiter.does("recordDeposit", inCash(10_000));
  club.setTime(club.event.startsAt);
  await order(3);
  await manager.does("reversePayment", {
    ...bill,
    paymentId: await waiter.does("recordPayment", inCash(900, 100)),
  });
  expect(await waiter.send("recordPayment", inCash(20_000, 500))).toMatchObject({
    dueCents: 6_000,
  });

  expect(await (await club.staff("waiter")).send("endShift", count)).toMatchObject({
    reason: "not_allowed",
  });
  await Promise.all([waiter.does("endShift", count), manager.does("endShift", count)]);
  expect(await club.all("cashUps")).toMatchObject([
    { cash: { floatCents: 5_000, takenCents: 20_500 }, card: { takenCents: 0 } },
  ]);

  await waiter.does("startShift", shift);
  await waiter.does("recordPayment", inCash(6_000));
  expect(await waiter.send("endShift", count)).toMatchObject({ cash: { takenCents: 6_000 } });
});

test("a shortfall that two offline waiters both added is flagged, and a manager voids one", async () => {
  const { waiter, manager, bill, stored } = await vipTable();
  const shortfall = { ...bill, amountCents: 50_000, happened: true };
  const orderId = await waiter.does("chargeShortfall", shortfall);
  expect(await waiter.send("chargeShortfall", shortfall)).toMatchObject({
    conflict: "shortfall_changed",
  });
  expect(await waiter.send("voidOrder", { ...bill, orderId, quantities: [1] })).toMatchObject({
    reason: "needs_manager",
  });
  await manager.does("voidOrder", { ...bill, orderId, quantities: [1] });
  expect(await stored()).toMatchObject({ spendCents: 50_000 });
});

test("a manager goes back to a cancelled night and refunds a deposit, from no drawer", async () => {
  const { club, waiter, manager, bill } = await vipTable({
    event: { startsAt: Date.now() + HOUR },
  });
  const deposit = { ...bill, method: "cash", amountCents: 20_000 };
  const shift = { eventId: club.event.id, nickname: "Boss", toSettle: true };
  await waiter.does("recordDeposit", deposit);
  await manager.does("cancelEvent", shift);

  expect(await waiter.send("startShift", { ...shift, role: "waiter" })).toMatchObject({
    reason: "event_closed",
  });
  await manager.does("startShift", { ...shift, role: "manager" });
  expect(await club.get("payments", await manager.does("recordRefund", deposit))).toMatchObject({
    amountCents: -20_000,
    drawerId: null,
  });
});
