import type { CollectionName, Documents } from "@banquette/domain/model/collections";
import { DAY, SECOND } from "@banquette/domain/time";
import { z } from "zod";
import type { Unsubscribe } from "../services";
import { openFeed, type Feed, type FeedDependencies } from "./feed";
import { NOT_LOADED, type LiveQuery, type LiveState } from "./query";

/** Going back and forth between screens should not reopen, and pay for, the same query. */
const LINGER = 30 * SECOND;
const UNUSED_COPY_KEPT = 30 * DAY;

interface Shared {
  feed: Pick<Feed<CollectionName>, "close" | "retry">;
  holders: number;
  cancelClosing?: Unsubscribe;
}

/** The one place where subscriptions are shared. Screens get plain domain objects from it. */
export function createLive(dependencies: FeedDependencies) {
  const { clock, shelf } = dependencies;
  const open = new Map<string, Shared>();

  // A key always names the same query, so its feed is of that query's collection.
  const feedOf = <Name extends CollectionName>(shared: Shared) => shared.feed as Feed<Name>;

  return {
    /** Keeps a query's feed open until it is released. */
    hold<Name extends CollectionName>(query: LiveQuery<Name>) {
      const shared = open.get(query.key) ?? { feed: openFeed(query, dependencies), holders: 0 };
      open.set(query.key, shared);
      shared.holders++;
      shared.cancelClosing?.();

      function release() {
        if (--shared.holders > 0 || !open.has(query.key)) return;
        shared.cancelClosing = clock.after(LINGER, () => {
          shared.feed.close();
          open.delete(query.key);
        });
      }
      return { feed: feedOf<Name>(shared), release };
    },

    stateOf<Name extends CollectionName>(query: LiveQuery<Name>): LiveState<Documents[Name]> {
      const shared = open.get(query.key);
      return shared ? feedOf<Name>(shared).state.getState() : NOT_LOADED;
    },

    retry: (key: string) => open.get(key)?.feed.retry(),

    /** Call it only with the server in reach: an old copy may be all that a phone has. */
    async dropUnusedCopies() {
      for (const key of await shelf.keys()) {
        if (open.has(key)) continue;
        const { data } = await shelf.read(key, z.object({ updatedAt: z.number() }));
        if (clock.now() - (data?.updatedAt ?? 0) > UNUSED_COPY_KEPT) await shelf.remove(key);
      }
    },

    dropCopies: (matches: (key: string) => boolean) => shelf.clear(matches),

    close() {
      for (const { feed, cancelClosing } of open.values()) {
        cancelClosing?.();
        feed.close();
      }
      open.clear();
    },
  };
}

export type Live = ReturnType<typeof createLive>;
