import { DAY, MINUTE } from "@banquette/domain/time";
import { sortBy } from "es-toolkit";
import { expect, test } from "vitest";
import { lineOf } from "../support/club";
import { newClub } from "../support/server";

async function seated() {
  const club = await newClub();
  const [{ guest, booking }, waiter, bar, manager] = await Promise.all([
    club.seat(),
    ...["waiter", "bar", "manager"].map((role) => club.staff(role)),
  ]);
  const bookingId = booking.id;
  const order = (...lines) => ({ bookingId, lines });
  return {
    club,
    ...club.menu,
    guest,
    waiter,
    bar,
    manager,
    bookingId,
    order,
    stored: () => club.get("bookings", bookingId),
  };
}

test("a guest must be checked in to call or order", async () => {
  const club = await newClub();
  const { guest, booking } = await club.book();
  for (const type of ["callWaiter", "placeOrder"]) {
    expect(
      await guest.send(type, { bookingId: booking.id, lines: [lineOf(club.menu.lager)] }),
    ).toMatchObject({ reason: "not_checked_in" });
  }
});

test("one call is open at a time, and the next waits 2 minutes from its acknowledgement", async () => {
  const { club, guest, waiter, manager, bookingId } = await seated();
  const callId = await guest.does("callWaiter", { bookingId });
  const takenAt = Date.now() + 10 * MINUTE;
  club.setTime(takenAt);
  expect(await guest.send("callWaiter", { bookingId })).toMatchObject({ reason: "call_open" });
  await waiter.does("acknowledgeCall", { callId });

  club.setTime(takenAt + 2 * MINUTE - 1);
  await manager.does("acknowledgeCall", { callId });
  expect(await club.get("waiterCalls", callId)).toMatchObject({ ackBy: waiter.id, ackAt: takenAt });
  expect(await guest.send("callWaiter", { bookingId })).toMatchObject({ reason: "cooling_down" });
  club.setTime(takenAt + 2 * MINUTE);
  expect(await guest.send("callWaiter", { bookingId })).toMatchObject({ ok: true });
});

test("a guest sets no price, total, status or place in the queue", async () => {
  const { club, guest, champagne, order } = await seated();
  expect(
    await guest.send("placeOrder", order({ ...lineOf(champagne), priceCents: 1 })),
  ).toMatchObject({ reason: "price_changed" });
  const id = await guest.does("placeOrder", {
    ...order(lineOf(champagne)),
    totalCents: 1,
    paid: true,
    served: true,
    madeAt: 0,
  });
  const stored = await club.get("orders", id);
  expect(stored).toMatchObject({
    totalCents: 12_000,
    paid: false,
    status: "new",
    createdAt: stored.receivedAt,
  });
});

test("a waiter's quote holds if the item had that price since a day before the event", async () => {
  const { club, guest, waiter, champagne, order } = await seated();
  const at = (priceCents) => order({ ...lineOf(champagne), priceCents });
  club.setTime(club.event.startsAt - DAY - 1);
  await club.reprice(champagne.id, 13_000);
  club.setTime(Date.now());
  await club.reprice(champagne.id, 14_000);

  expect(await waiter.send("placeOrder", at(13_000))).toMatchObject({
    totalCents: 13_000,
    conflict: null,
  });
  expect(await guest.send("placeOrder", at(13_000))).toMatchObject({ reason: "price_changed" });
  expect(await waiter.send("placeOrder", at(12_000))).toMatchObject({ reason: "price_changed" });
  expect(await waiter.send("placeOrder", { ...at(12_000), happened: true })).toMatchObject({
    totalCents: 14_000,
    conflict: "price_changed",
  });
});

test("an order past a limit, or for something not on sale here, changes nothing", async () => {
  const { club, waiter, bar, lager, rose, order, stored } = await seated();
  const foreign = (await newClub()).menu.lager;
  const jeroboam = await club.addItem({ priceCents: 1_000_000 });
  await bar.does("setItemAvailability", { menuItemId: rose.id, available: false });

  for (const [lines, reason] of [
    [[], "invalid_input"],
    [[lineOf(lager, 0)], "invalid_input"],
    [[lineOf(lager, 1_000)], "invalid_input"],
    [Array(101).fill(lineOf(lager)), "invalid_input"],
    [[lineOf(jeroboam, 101)], "invalid_input"],
    [[lineOf(lager), lineOf(rose)], "unavailable"],
    [[lineOf(foreign)], "not_allowed"],
  ]) {
    expect(await waiter.send("placeOrder", order(...lines))).toMatchObject({ reason });
  }
  expect(await stored()).toMatchObject({ spendCents: 0 });
});

test("the bar moves an order one step, a waiter serves it, and a late tap never drags it back", async () => {
  const { club, waiter, bar, lager, order } = await seated();
  const orderId = await waiter.does("placeOrder", order(lineOf(lager)));
  const move = (from, to) => ({ orderId, from, to });
  expect(await bar.send("setOrderStatus", move("new", "ready"))).toMatchObject({
    reason: "invalid_input",
  });
  expect(await bar.send("setOrderStatus", move("new", "served"))).toMatchObject({
    reason: "not_allowed",
  });
  await bar.does("setOrderStatus", move("new", "preparing"));
  await waiter.does("setOrderStatus", move("new", "served"));

  await bar.does("setOrderStatus", { ...move("preparing", "ready"), happened: true });
  expect(await club.get("orders", orderId)).toMatchObject({ status: "served" });
});

test("payments cover orders oldest first, and short cash is refused", async () => {
  const { club, waiter, lager, rose, order, bookingId } = await seated();
  for (const item of [rose, lager]) await waiter.does("placeOrder", order(lineOf(item)));
  const pay = (amountCents, fields) =>
    waiter.send("recordPayment", { bookingId, method: "card", amountCents, ...fields });
  const paid = async () =>
    sortBy(await club.all("orders"), ["sequence"]).map((stored) => stored.paid);

  expect(await pay(8_500, { method: "cash", receivedCents: 8_499 })).toMatchObject({
    reason: "cash_short",
  });
  await pay(8_499);
  expect(await paid()).toEqual([false, false]);
  await pay(1);
  expect(await paid()).toEqual([true, false]);
  expect(await pay(801)).toEqual({ ok: false, reason: "already_paid", dueCents: 800 });
});

test("a payment also covers an order that its sender had not heard of", async () => {
  const { club, waiter, lager, order, bookingId } = await seated();
  const known = await waiter.does("placeOrder", order(lineOf(lager)));
  await waiter.does("placeOrder", order(lineOf(lager)));
  const payment = { bookingId, method: "card", amountCents: 1_600, orderIds: [known, "unsent"] };
  await waiter.does("recordPayment", payment);
  expect(await club.all("orders")).toMatchObject([{ paid: true }, { paid: true }]);
});

test("a table that owes €60 ten minutes after the end can still pay", async () => {
  const { club, waiter, order, bookingId } = await seated();
  await waiter.does("placeOrder", order(lineOf(await club.addItem({ priceCents: 6_000 }))));
  club.setTime(club.event.endsAt + 10 * MINUTE);
  expect(
    await waiter.send("recordPayment", { bookingId, method: "card", amountCents: 6_000 }),
  ).toMatchObject({ ok: true, dueCents: 0 });
});

test("only a settled table closes, which frees it, and it reopens while it is free", async () => {
  const { club, waiter, lager, order, bookingId, stored } = await seated();
  await waiter.does("placeOrder", order(lineOf(lager)));
  expect(await waiter.send("closeBooking", { bookingId })).toMatchObject({ reason: "not_settled" });
  await waiter.does("recordPayment", { bookingId, method: "card", amountCents: 800 });
  await waiter.does("closeBooking", { bookingId });
  expect(await waiter.send("placeOrder", order(lineOf(lager)))).toMatchObject({
    reason: "booking_closed",
  });

  await waiter.does("reopenBooking", { bookingId });
  expect(await stored()).toMatchObject({ status: "checked_in" });
  await waiter.does("closeBooking", { bookingId });
  await club.book();
  expect(await waiter.send("reopenBooking", { bookingId })).toMatchObject({
    reason: "table_reseated",
  });
});

test("a guest's table service ends with the event, even one that was extended", async () => {
  const { club, guest, lager, order } = await seated();
  club.setTime(club.event.endsAt);
  const reasons = () =>
    Promise.all(
      ["placeOrder", "callWaiter"].map(
        async (type) => (await guest.send(type, order(lineOf(lager)))).reason,
      ),
    );
  expect(await reasons()).toEqual(["booking_closed", "booking_closed"]);
  await club.put("events", { ...club.event, endsAt: club.event.endsAt + MINUTE });
  expect(await reasons()).toEqual([undefined, undefined]);
});
