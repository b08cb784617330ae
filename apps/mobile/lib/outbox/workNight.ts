import type { GeneralRefusal } from "@banquette/domain/commands/decision";
import { mayActAs, profileSchema } from "@banquette/domain/model/profile";
import type { Shift } from "@banquette/domain/model/shift";
import { createStore } from "zustand/vanilla";
import { venueMenu, venueTables } from "../firebase/queries/catalogue";
import {
  isOfAnotherNight,
  nightBookings,
  nightEvent,
  nightOrders,
} from "../firebase/queries/night";
import type { Live } from "../live/live";
import type { Services } from "../services";
import { applyPending, hasCaughtUp } from "./applyPending";
import {
  decideOnPhone,
  outboxCommandSchema,
  type FieldsOf,
  type OutboxType,
  type ResultOf,
} from "./commands";
import type { Night } from "./night";
import type { Outbox, Outcome } from "./outbox";

interface Dependencies extends Pick<Services, "clock" | "newId"> {
  outbox: Outbox;
  live: Live;
  sharedLive: Live;
}

export type OutcomeOf<Type extends OutboxType> = Outcome<ResultOf<Type> | GeneralRefusal>;

/** `stalled`: the lists are not being updated. */
export type NightView = Night & { stalled: boolean };

const NONE: never[] = [];

/** Keeps a shift's night live and stored, shows it with the outbox applied, and acts on it. */
export function workNight(shift: Shift, { outbox, live, sharedLive, clock, newId }: Dependencies) {
  const { eventId, staffId } = shift;
  const sender = profileSchema.parse({ ...shift, id: staffId, userId: staffId });
  const serves = mayActAs(sender, "waiter") || mayActAs(sender, "bar");
  const held = {
    event: live.hold(nightEvent(shift)),
    bookings: shift.role === "bar" ? null : live.hold(nightBookings(shift)),
    orders: serves ? live.hold(nightOrders(shift)) : null,
    menuItems: serves ? sharedLive.hold(venueMenu(shift.venueId)) : null,
    // Held only so that they are stored, whichever screens were opened while online.
    tables: sharedLive.hold(venueTables(shift.venueId)),
  };

  function currentNight(): NightView {
    const snapshot = {
      event: held.event.feed.state.getState().docs?.[0] ?? null,
      bookings: held.bookings?.feed.state.getState().docs ?? NONE,
      orders: held.orders?.feed.state.getState().docs ?? NONE,
      menuItems: held.menuItems?.feed.state.getState().docs ?? NONE,
    };
    const entries = outbox.store.getState().entries.filter((entry) => entry.eventId === eventId);
    const stalled = [held.bookings, held.orders].some(
      (hold) => hold && !["live", "connecting"].includes(hold.feed.state.getState().status),
    );
    return { ...applyPending(snapshot, entries, sender), stalled };
  }
  const store = createStore(currentNight);
  const refresh = () => store.setState(currentNight());

  /** An accepted entry goes only once the stored copy shows it, or a restart would lose it. */
  function retire() {
    const stored = {
      bookings: held.bookings ? (held.bookings.feed.saved.getState().docs ?? NONE) : undefined,
      orders: held.orders ? (held.orders.feed.saved.getState().docs ?? NONE) : undefined,
    };
    void outbox.retire((entry) => entry.eventId !== eventId || hasCaughtUp(stored, entry));
  }

  const stops = [outbox.store.subscribe(refresh), outbox.store.subscribe(retire)];
  for (const hold of Object.values(held)) {
    if (!hold) continue;
    stops.push(hold.feed.state.subscribe(refresh), hold.feed.saved.subscribe(retire), hold.release);
  }
  void live.dropCopies((key) => isOfAnotherNight(key, shift));

  async function act<Type extends OutboxType>(
    type: Type,
    fields: FieldsOf<Type>,
  ): Promise<OutcomeOf<Type>> {
    const id = newId();
    const { data: command } = outboxCommandSchema.safeParse({
      ...fields,
      type,
      id,
      madeAt: clock.now(),
    });
    if (!command) return { id, result: { ok: false, reason: "invalid_input" }, sync: "done" };

    const outcome = await outbox.submit({ eventId, command }, () => {
      const { result, writes } = decideOnPhone(store.getState(), command, sender);
      const subject = writes[0]?.doc;
      return { result, tableLabel: subject && "tableLabel" in subject ? subject.tableLabel : null };
    });
    // The server answers with the same rule as the phone.
    return outcome as OutcomeOf<Type>;
  }

  return {
    shift,
    store,
    act,
    close() {
      for (const stop of stops) stop();
    },
  };
}

export type WorkingNight = ReturnType<typeof workNight>;
