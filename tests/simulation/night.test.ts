import { HOUR } from "@banquette/domain/time";
import { range } from "es-toolkit";
import { afterAll, expect, test } from "vitest";
import { lineOf } from "../support/club";
import { newClub } from "../support/server";
import { auditNight, auditScreen } from "./audit";
import { CONDITIONS } from "./network";
import { randomAction, staffMember } from "./staffMember";
import { simulate } from "./world";

const ACTIONS_A_NIGHT = 250;
const NIGHTS = Number(process.env.SIMULATED_ACTIONS ?? 750) / ACTIONS_A_NIGHT;
const FIRST_SEED = Number(process.env.SEED ?? 1);

const totals = { actions: 0, accepted: 0, refused: 0, kills: 0, conflicts: 0 };
afterAll(() => console.log(totals));

async function fullClub() {
  const club = await newClub();
  const book = async (number) => {
    const { id: tableId } = await club.addTable({ label: `S${number}`, seats: 6 });
    const { guest, booking } = await (number % 3 ? club.book : club.seat)({
      tableId,
      partySize: 2 + (number % 4),
    });
    await guest.send("callWaiter", { bookingId: booking.id });
  };
  await Promise.all(range(10).map(book));
  return club;
}

test.each(range(FIRST_SEED, FIRST_SEED + NIGHTS))(
  "four phones on a bad night lose and double nothing (seed %i)",
  async (seed) => {
    const club = await fullClub();
    const world = await simulate(club, seed);
    const { timeline, random, phones } = world;
    const told = new Map();
    const busy = new Set();
    let actionsLeft = ACTIONS_A_NIGHT;

    async function work(phone) {
      const person = staffMember(phone, random, told);
      busy.add(phone);
      phone.kill();
      phone.clockError = random.pick([0, 0, -26 * HOUR, 3 * HOUR]);
      await person.openApp();
      const { run } = phone;
      for (;;) {
        await new Promise((resume) => timeline.after(random.integer(50, 4_000), resume));
        if (phone.run !== run) return;
        if (actionsLeft === 0) return busy.delete(phone);
        actionsLeft--;
        if (random.bool(0.15))
          phone.setCondition(random.pick(["good", "flaky", ...Object.keys(CONDITIONS)]));
        await person.perform(...randomAction(phone.night, random));
      }
    }

    for (let count = 0; count < 4; count++) await world.phone("manager");
    timeline.afterStep = () => {
      for (const phone of phones) if (phone.shift) auditScreen(phone, world.server);
      if (actionsLeft === 0 || !random.bool(0.01)) return;
      totals.kills++;
      work(random.pick(phones));
    };
    phones.forEach(work);
    await timeline.runUntil(() => busy.size === 0);
    await world.recover();

    const accepted = [...told.values()].filter((action) => action.accepted).length;
    expect(accepted).toBeGreaterThan(ACTIONS_A_NIGHT / 2);
    totals.conflicts += (await auditNight(club, world, told)).conflicts;
    totals.actions += ACTIONS_A_NIGHT;
    totals.accepted += accepted;
    totals.refused += told.size - accepted;
  },
);

test.each(["good", "deaf"])(
  "a kill at every step of a scan, an order and a payment on a %s network",
  async (condition) => {
    let lastStep = 0;
    for (let killed = true; killed; lastStep++) {
      const club = await newClub();
      const { booking } = await club.book();
      const world = await simulate(club, lastStep);
      const phone = await world.phone("manager");
      const told = new Map();
      const person = staffMember(phone, world.random, told);
      phone.setCondition(condition);

      let [steps, finishedAt] = [0, Infinity];
      world.timeline.afterStep = () => steps++;
      person
        .perform("scanEntry", { eventId: club.event.id, code: booking.entryCode })
        .then(() =>
          person.perform("placeOrder", { bookingId: booking.id, lines: [lineOf(club.menu.rose)] }),
        )
        .then(() =>
          person.perform("recordPayment", {
            bookingId: booking.id,
            method: "cash",
            amountCents: 8500,
          }),
        )
        .then(() => (finishedAt = world.timeline.now));
      await world.timeline.runUntil(
        () => steps > lastStep || world.timeline.now > finishedAt + 2_000,
      );
      killed = steps > lastStep;

      phone.kill();
      await world.timeline.finish(person.openApp());
      await world.recover();
      await auditNight(club, world, told);
    }
    expect(lastStep).toBeGreaterThan(15);
  },
  400_000,
);
