import { MINUTE } from "@banquette/domain/time";
import { MersenneTwister19937, Random } from "random-js";
import { queued } from "@/lib/outbox/entry";
import { SimulatedPhone } from "./phone";
import { simulatedServer } from "./server";
import { Timeline } from "./timeline";

export async function simulate(club, seed = 1) {
  const timeline = new Timeline(Date.now());
  const world = {
    timeline,
    random: new Random(MersenneTwister19937.seed(seed)),
    server: await simulatedServer(club, timeline),
    phones: [],

    /** A phone on shift, with the night loaded and stored. */
    async phone(role) {
      const staff = await club.staff(role);
      const { shift } = await staff.send("startShift", {
        eventId: club.event.id,
        role,
        nickname: role,
      });
      const phone = new SimulatedPhone(world, staff);
      world.phones.push(phone);
      await timeline.finish(phone.launch());
      await timeline.finish(phone.run.account.staff.shifts.switchTo(shift));
      await timeline.pass(1_000);
      return phone;
    },

    /** Every signal comes back, and every late copy of a request has time to arrive. */
    async recover() {
      for (const phone of world.phones) phone.setCondition("good");
      const deadline = timeline.now + 30 * MINUTE;
      await timeline.runUntil(
        () =>
          timeline.now > deadline ||
          world.phones.every((phone) => queued(phone.entries).length === 0),
      );
      await timeline.pass(MINUTE);
    },
  };
  return world;
}
