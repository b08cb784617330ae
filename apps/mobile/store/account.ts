import type { Identity } from "@/lib/backend";
import type { Connection } from "@/lib/connection";
import { ownProfile } from "@/lib/firebase/queries/account";
import { createLive, type Live } from "@/lib/live/live";
import { findLeftBehind } from "@/lib/outbox/leftBehind";
import { openOutbox } from "@/lib/outbox/outbox";
import type { Services } from "@/lib/services";
import type { Shelf } from "@/lib/storage/shelf";
import { createUnansweredCommands } from "@/lib/unansweredCommands";
import { createShiftStore } from "./shiftStore";

export interface AccountDependencies extends Pick<Services, "backend" | "clock" | "newId"> {
  shelf: Shelf;
  connection: Connection;
  sharedLive: Live;
}

/** Everything but the outboxes, which outlive a sign-out. */
export const privateShelf = (shelf: Shelf) => shelf.section("private");

/** One signed-in person's data. Nothing in it is reachable from another account. */
export async function openAccount(identity: Identity, dependencies: AccountDependencies) {
  const shelf = privateShelf(dependencies.shelf).section(identity.userId);
  const live = createLive({ ...dependencies, shelf: shelf.section("live") });
  const { feed: profile } = live.hold(ownProfile(identity.userId));

  async function openStaff(venueId: string) {
    const outboxes = dependencies.shelf.section("outbox");
    const outbox = openOutbox({ ...dependencies, shelf: outboxes.section(identity.userId) });
    await outbox.loaded;
    return {
      venueId,
      outbox,
      leftBehind: await findLeftBehind(outboxes, identity.userId),
      shifts: await createShiftStore({ ...dependencies, shelf, live, outbox }),
    };
  }
  const staff = identity.staff && (await openStaff(identity.staff.venueId));

  return {
    identity,
    shelf,
    live,
    profile: profile.state,
    unanswered: createUnansweredCommands(dependencies),
    staff,
    stopListening() {
      staff?.shifts.store.getState().night?.close();
      live.close();
    },
  };
}

export type Account = Awaited<ReturnType<typeof openAccount>>;
export type StaffAccount = NonNullable<Account["staff"]>;
