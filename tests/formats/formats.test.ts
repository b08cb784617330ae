import { describe, expect, test } from "vitest";
import { SimulatedPhone } from "../simulation/phone";
import { simulate } from "../simulation/world";
import { newClub } from "../support/server";
import version1 from "./version1.json";

// A sample is what a release really stored. It is never edited: a new version adds a new one.
describe.each([[1, version1]])(
  "what format version %i stored",
  (_, { documents, staff, device }) => {
    test.each(Object.entries(documents))("in %s opens whole", async (collection, doc) => {
      const club = await newClub();
      await club.put(collection, doc);
      expect(await club.get(collection, doc.id)).toMatchObject(doc);
    });

    test("on a phone opens offline, with its night and every kind of unsent action", async () => {
      const phone = new SimulatedPhone(await simulate(await newClub()), staff);
      phone.disk = new Map(
        Object.entries(device).map(([key, value]) => [key, JSON.stringify(value)]),
      );
      phone.setCondition("airplane");
      await phone.restart();

      const unsent = Object.entries(device).filter(([key]) => key.includes("/outbox/"));
      expect(phone.entries).toMatchObject(unsent.map(([, { data }]) => data));
      expect(phone.night).toMatchObject({
        bookings: [{ entriesCount: 1, spendCents: 50_000, paidCents: 50_000 }],
        menuItems: [{ name: "Rosé" }],
      });
    });
  },
);
