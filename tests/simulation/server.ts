import { isCallFailure } from "@/lib/backend";

const WATCHED = ["events", "bookings", "orders", "menuItems", "tables", "profiles"];

/** The real handlers on the emulator, and a copy of their documents to feed listeners from. */
export async function simulatedServer(club, timeline) {
  const docs = {};
  const listeners = new Set();

  async function reload() {
    for (const collection of WATCHED) docs[collection] = await club.all(collection);
    for (const listener of listeners) listener.notify();
  }
  await reload();

  async function handle(caller, payload) {
    club.setTime(timeline.now);
    const reply = await club
      .runCommand(caller, JSON.parse(JSON.stringify(payload)))
      .catch((error) => {
        if (error.code !== "unauthenticated") throw error;
        return { ok: false, reason: "unauthenticated" };
      });
    if (isCallFailure(reply)) return reply;

    const changed = Object.keys(reply.revisions ?? {}).map((path) => path.split("/"));
    const fresh = await Promise.all(changed.map(([collection, id]) => club.get(collection, id)));
    changed.forEach(([collection, id], index) => {
      docs[collection] = [...docs[collection].filter((doc) => doc.id !== id), fresh[index]];
    });
    for (const listener of listeners) {
      if (changed.some(([collection]) => collection === listener.collection)) listener.notify();
    }
    return reply;
  }

  return { docs, listeners, reload, handle };
}
