const UNREACHABLE = { ok: false, reason: "unreachable" };

export const CONDITIONS = {
  good: {
    linked: true,
    delay: 40,
    lostRequests: 0,
    lostReplies: 0,
    duplicates: 0,
    snapshotLag: 60,
  },
  flaky: {
    linked: true,
    delay: 1_500,
    lostRequests: 0.2,
    lostReplies: 0.25,
    duplicates: 0.3,
    snapshotLag: 8_000,
  },
  silent: {
    linked: true,
    delay: 40,
    lostRequests: 1,
    lostReplies: 0,
    duplicates: 0.1,
    snapshotLag: null,
  },
  deaf: {
    linked: true,
    delay: 40,
    lostRequests: 0,
    lostReplies: 1,
    duplicates: 0,
    snapshotLag: null,
  },
  blind: {
    linked: true,
    delay: 40,
    lostRequests: 0,
    lostReplies: 0,
    duplicates: 0,
    snapshotLag: null,
  },
  airplane: { linked: false, snapshotLag: null },
};

/** A phone's way to the server, with every fault that its current condition allows. */
export function simulatedBackend({ server, timeline, random, phone, later }) {
  const latency = () => random.integer(5, phone.condition.delay);
  const listening = new Set();

  function call(_name, payload) {
    const { linked, lostRequests, lostReplies, duplicates } = phone.condition;
    const { caller } = phone;
    if (!linked) return Promise.resolve(UNREACHABLE);
    const isPing = payload.type === "ping";
    const deliver = async () => {
      if (isPing) return { ok: true };
      return phone.failsOn?.(payload)
        ? { ok: false, reason: "server_failure" }
        : server.handle(caller, payload);
    };
    const [out, back] = [latency(), latency()];

    // A request is on its way whether or not the phone lives to hear the answer.
    if (!isPing && random.bool(duplicates)) timeline.after(random.integer(1_000, 40_000), deliver);
    return new Promise((resolve) => {
      if (random.bool(lostRequests)) return;
      timeline.after(out, async () => {
        const reply = await deliver();
        if (!random.bool(lostReplies)) later(back, () => resolve(reply));
      });
    });
  }

  function listen({ collection, id }, observer) {
    let deliveredBy = 0;
    const listener = {
      collection,
      notify() {
        const { snapshotLag } = phone.condition;
        if (snapshotLag === null) return;
        const docs = server.docs[collection].filter((doc) => !id || doc.id === id);
        // Each query lags by itself, but never goes back in time.
        deliveredBy = Math.max(deliveredBy, timeline.now + random.integer(1, snapshotLag));
        later(deliveredBy - timeline.now, () => listening.has(listener) && observer.onDocs(docs));
      },
    };
    for (const set of [listening, server.listeners]) set.add(listener);
    listener.notify();
    return () => [listening, server.listeners].forEach((set) => set.delete(listener));
  }

  return {
    call,
    listen,
    reconnect: async () => listening.forEach((listener) => listener.notify()),
    drop: () => listening.forEach((listener) => server.listeners.delete(listener)),
  };
}
