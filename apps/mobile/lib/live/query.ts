import type { CollectionName, Documents, Filter } from "@banquette/domain/model/collections";

export interface LiveQuery<Name extends CollectionName = CollectionName> {
  /** Names the subscription and its stored copy. Equal keys mean the same query. */
  key: string;
  /** Public data, which outlives a sign-out. Anything else belongs to the account. */
  shared?: true;
  /** Too large to store, and of no use offline. */
  transient?: true;
  collection: Name;
  /** One document, in place of filters. */
  id?: string;
  filters?: Filter<Name>[];
  latest?: { by: keyof Documents[Name] & string; count: number };
  /** Which documents are kept for an offline start. All of them, by default. */
  stores?(doc: Documents[Name]): boolean;
}

export type LiveStatus = "connecting" | "live" | "offline" | "denied" | "failed";

export interface LiveState<Doc> {
  /** The server's latest word, or the stored copy of it. Undefined until there is either. */
  docs: Doc[] | undefined;
  status: LiveStatus;
  /** When the documents were last known to be current. */
  updatedAt: number | null;
}

export const NOT_LOADED: LiveState<never> = {
  docs: undefined,
  status: "connecting",
  updatedAt: null,
};
