import { documentId } from "@banquette/domain/fields";
import type { CollectionName, Documents } from "@banquette/domain/model/collections";
import { useMemo, useState, useSyncExternalStore } from "react";
import { shallow } from "zustand/shallow";
import type { Live } from "@/lib/live/live";
import { NOT_LOADED, type LiveQuery, type LiveState, type LiveStatus } from "@/lib/live/query";
import { useAccount, useApp } from "./useApp";

export interface Loadable<Data> {
  /** Undefined until the server or the stored copy has answered. */
  data: Data | undefined;
  status: LiveStatus;
  retry: () => void;
}

function watch<Name extends CollectionName>(queries: LiveQuery<Name>[], shared: Live, own?: Live) {
  const liveFor = (query: LiveQuery<Name>) => (query.shared ? shared : own);
  let states: LiveState<Documents[Name]>[] = [];
  return {
    subscribe(listener: () => void) {
      const held = queries.flatMap((query) => liveFor(query)?.hold(query) ?? []);
      const stops = held.flatMap(({ feed, release }) => [feed.state.subscribe(listener), release]);
      return () => stops.forEach((stop) => stop());
    },
    read() {
      const latest = queries.map((query) => liveFor(query)?.stateOf(query) ?? NOT_LOADED);
      if (!shallow(latest, states)) states = latest;
      return states;
    },
    retry: () => queries.forEach((query) => liveFor(query)?.retry(query.key)),
  };
}

const keyOf = (queries: { key: string }[]) => queries.map(({ key }) => key).join();

function useLiveStates<Name extends CollectionName>(wanted: LiveQuery<Name>[]) {
  const { sharedLive } = useApp();
  const ownLive = useAccount()?.live;
  // Queries are built anew on each render, so they are compared by key.
  const [kept, setKept] = useState(wanted);
  const queries = keyOf(kept) === keyOf(wanted) ? kept : wanted;
  if (queries !== kept) setKept(queries);

  const { subscribe, read, retry } = useMemo(
    () => watch(queries, sharedLive, ownLive),
    [queries, sharedLive, ownLive],
  );
  return { states: useSyncExternalStore(subscribe, read), retry };
}

/** A query's documents: the stored copy at once, then live. Pass nothing to wait. */
export function useLive<Name extends CollectionName>(query: LiveQuery<Name> | null | undefined) {
  const { states, retry } = useLiveStates(query ? [query] : []);
  const { docs, status, updatedAt } = states[0] ?? NOT_LOADED;
  return { data: docs, status, updatedAt, retry };
}

// The rules refuse a missing document as they do a hidden one.
const docOf = <Doc>({ docs, status }: LiveState<Doc>) =>
  status === "denied" ? null : docs && (docs[0] ?? null);

/** One document. Its data is null when there is none, as behind a mistyped link. */
export function useLiveDoc<Name extends CollectionName>(
  query: LiveQuery<Name> | null | undefined,
): Loadable<Documents[Name] | null> {
  const isMalformed = !!query && !documentId.safeParse(query.id).success;
  const { states, retry } = useLiveStates(query && !isMalformed ? [query] : []);
  const state = states[0] ?? NOT_LOADED;
  return { data: isMalformed ? null : docOf(state), status: state.status, retry };
}

/** Several documents, by id, once each has answered or is known to be out of reach. */
export function useLiveDocs<Name extends CollectionName>(queries: LiveQuery<Name>[]) {
  const { states } = useLiveStates(queries);
  return useMemo(() => {
    const docs = states.flatMap((state) => state.docs ?? []);
    return {
      byId: new Map(docs.map((doc) => [doc.id, doc])),
      loading: states.some((state) => !state.docs && state.status === "connecting"),
    };
  }, [states]);
}

/** Several loads as one: its data is there once all of theirs is. */
export function allOf<Parts extends Record<string, unknown>>(parts: {
  [Key in keyof Parts]: Loadable<Parts[Key]>;
}): Loadable<Parts> {
  const entries = Object.entries<Loadable<unknown>>(parts);
  const loads = entries.map(([, load]) => load);
  const missing = loads.filter(({ data }) => data === undefined);
  const worst =
    missing.find(({ status }) => status !== "connecting") ??
    missing[0] ??
    loads.find(({ status }) => status !== "live");
  return {
    data:
      missing.length > 0
        ? undefined
        : (Object.fromEntries(entries.map(([key, { data }]) => [key, data])) as Parts),
    status: worst?.status ?? "live",
    retry: () => missing.forEach(({ retry }) => retry()),
  };
}
