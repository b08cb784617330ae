import { test as base, newClub } from "./fixtures";

export const test = base.extend({
  /**
   * A club to fill to its limits. It is emptied before its devices close, because the emulator goes
   * on queueing a closed browser's whole results, and stalls for every test at 10,000 documents.
   */
  crowdedClub: async ({ device }, use) => {
    const club = await newClub();
    await use({ club, device });

    const { db } = club.dependencies;
    const batch = db.batch();
    for (const collection of ["tables", "menuItems"] as const) {
      for (const { id } of await club.all(collection)) batch.delete(db.doc(`${collection}/${id}`));
    }
    await batch.commit();
  },
});
