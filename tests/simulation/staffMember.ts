import { amountDue, isOpenOrder } from "@banquette/domain/service/ledger";
import { sortBy } from "es-toolkit";
import { lineOf } from "../support/club";

const ONWARD = { new: "preparing", preparing: "ready", ready: "served" };

/** Something plausible, going by what the phone shows. Ids are random, so lists are sorted first. */
export function randomAction({ event, bookings, orders, menuItems }, random) {
  const booking = random.pick(sortBy(bookings, ["tableLabel"]));
  const open = sortBy(orders.filter(isOpenOrder), ["tableLabel", "sequence", "createdAt"]);
  const order = open.length > 0 && random.pick(open);
  const bookingId = booking.id;
  const due = amountDue(booking);
  const choices = [
    ["scanEntry", { eventId: event.id, code: booking.entryCode }],
    random.bool(0.2) && ["scanEntry", { eventId: event.id, code: random.string(22, "ABCDEFGH") }],
    random.bool(0.2) && ["recordReentry", { bookingId }],
    [
      "placeOrder",
      {
        bookingId,
        lines: [lineOf(random.pick(sortBy(menuItems, ["name"])), random.integer(1, 3))],
      },
    ],
    order && [
      "setOrderStatus",
      { orderId: order.id, from: order.status, to: ONWARD[order.status] },
    ],
    due > 0 && [
      "recordPayment",
      {
        bookingId,
        method: random.pick(["card", "cash"]),
        amountCents: random.pick([due, random.integer(1, due)]),
      },
    ],
    booking.lastCall?.ackAt === null && ["acknowledgeCall", { callId: booking.lastCall.id }],
  ];
  return random.pick(choices.filter(Boolean));
}

/** Works a phone as a person would, and remembers what its screen told them of each action. */
export function staffMember(phone, random, told) {
  async function takeBack(id) {
    // Until the phone confirms the undo, either outcome is fair.
    told.delete(id);
    await phone.outbox.withdraw({ id, eventId: phone.shift.shift.eventId, tableLabel: null });
    told.set(id, { type: "scanEntry", accepted: false });
  }

  async function standBy(id, type) {
    await phone.outbox.confirm(id);
    told.set(id, { type, accepted: true });
  }

  const decideOnScan = (id) => (random.bool() ? standBy(id, "scanEntry") : takeBack(id));

  return {
    async openApp() {
      await phone.launch();
      for (const id of phone.outbox.interrupted.getState().ids) {
        const { command, reply } = phone.entries.find((entry) => entry.command.id === id);
        if (command.type === "scanEntry") await decideOnScan(id);
        else if (!reply) await standBy(id, command.type);
        else
          told.set(id, {
            type: command.type,
            accepted: (await phone.outbox.acknowledge(id)).reply.ok,
          });
      }
    },

    async perform(type, fields) {
      const { id, result, sync } = await phone.shift.act(type, fields);
      if (sync === "undecided") return decideOnScan(id);
      told.set(id, { type, accepted: result.ok });
      if (type === "scanEntry" && result.ok && random.bool(0.25)) await takeBack(id);
    },
  };
}
