import {
  collections,
  type CollectionName,
  type Documents,
} from "@banquette/domain/model/collections";
import { SECOND } from "@banquette/domain/time";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Connection } from "../connection";
import type { Services, Unsubscribe } from "../services";
import type { Shelf } from "../storage/shelf";
import { NOT_LOADED, type LiveQuery, type LiveState } from "./query";

export interface FeedDependencies extends Pick<Services, "backend" | "clock"> {
  connection: Connection;
  shelf: Shelf;
}

const SAVE_AT_MOST_EVERY = SECOND / 2;
const CONNECT_TIMEOUT = 15 * SECOND;
const LONGEST_RETRY_DELAY = 30 * SECOND;

/** One query, listened to, retried when it dies, and stored for the next start. */
export function openFeed<Name extends CollectionName>(
  query: LiveQuery<Name>,
  { backend, clock, connection, shelf }: FeedDependencies,
) {
  type Doc = Documents[Name];
  const state = createStore<LiveState<Doc>>(() => NOT_LOADED);
  /** What a restart would find. It trails `state`. */
  const saved = createStore<{ docs?: Doc[] }>(() => ({}));
  let stopListening: Unsubscribe | undefined;
  let cancelTimer: Unsubscribe | undefined;
  let failures = 0;
  let unsaved = false;
  let saving = false;
  let closed = false;

  async function restore() {
    const schema = z.object({
      docs: z.array(collections[query.collection]),
      updatedAt: z.number(),
    });
    const { data } = await shelf.read(query.key, schema);
    if (!data || state.getState().docs) return;
    state.setState(data);
    saved.setState({ docs: data.docs });
  }

  async function save() {
    unsaved = true;
    if (saving || query.transient) return;
    saving = true;
    while (unsaved && !closed) {
      unsaved = false;
      const { docs = [], updatedAt } = state.getState();
      const kept = docs.filter((doc) => query.stores?.(doc) ?? true);
      if (await shelf.write(query.key, { docs: kept, updatedAt })) saved.setState({ docs });
      await new Promise<void>((resume) => clock.after(SAVE_AT_MOST_EVERY, resume));
    }
    saving = false;
  }

  function awaitServer() {
    cancelTimer?.();
    const { status, updatedAt } = state.getState();
    const next = connection.isOnline() ? "connecting" : "offline";
    if (status === "live") {
      // A quiet query was still current for as long as the server was answering.
      state.setState({ status: next, updatedAt: Math.max(updatedAt ?? 0, connection.heardAt()) });
      void save();
    } else if (status !== next) {
      state.setState({ status: next });
    }
    cancelTimer = clock.after(CONNECT_TIMEOUT, () => state.setState({ status: "offline" }));
  }

  function listen() {
    stopListening?.();
    stopListening = backend.listen(query, {
      onDocs(docs) {
        cancelTimer?.();
        failures = 0;
        state.setState({ docs, status: "live", updatedAt: clock.now() });
        void save();
      },
      onInterrupted: () => failures === 0 && awaitServer(),
      onError(status) {
        cancelTimer?.();
        state.setState({ status });
        cancelTimer = clock.after(Math.min(SECOND * 2 ** failures++, LONGEST_RETRY_DELAY), listen);
      },
    });
  }

  function retry() {
    awaitServer();
    listen();
  }

  const stopWatchingConnection = connection.store.subscribe(({ online }) => {
    if (failures === 0) awaitServer();
    else if (online) retry();
  });
  // Storage answers first, so that a stored list never flashes "offline" on its way to the screen.
  void restore().then(() => !closed && state.getState().status === "connecting" && awaitServer());
  listen();

  return {
    state,
    saved,
    retry,
    close() {
      closed = true;
      cancelTimer?.();
      stopListening?.();
      stopWatchingConnection();
    },
  };
}

export type Feed<Name extends CollectionName> = ReturnType<typeof openFeed<Name>>;
