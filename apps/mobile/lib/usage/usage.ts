import { DAYS_KEPT } from "@banquette/domain/account/retention";
import { DAY, MINUTE } from "@banquette/domain/time";
import type { Backend } from "../backend";
import type { Services, Unsubscribe } from "../services";

/** The most that the access rules take in one document. */
const BATCH_SIZE = 100;
const BATCH_WAIT = MINUTE;
/** As in the access rules: no spaces or digits, so no free text and no ids. */
const EVENT_NAME = /^[-A-Za-z:/_+]{1,60}$/;

interface Dependencies extends Pick<Services, "clock" | "connectivity"> {
  backend: Pick<Backend, "recordUsage">;
}

/** Counts screens and actions. It is never worth a wait, an error or a place in storage. */
export function createUsage({ backend, clock, connectivity }: Dependencies) {
  let userId: string | null = null;
  let batch: string[] = [];
  let cancelWait: Unsubscribe | undefined;

  function takeBatch() {
    const events = batch;
    batch = [];
    cancelWait?.();
    return events;
  }

  function send() {
    const events = takeBatch();
    if (!userId || events.length === 0) return;
    backend.recordUsage(userId, events, clock.now() + DAYS_KEPT.usage * DAY).catch(() => undefined);
  }
  connectivity.onForegroundChange((foreground) => !foreground && send());

  return {
    /** Null records nothing. Whatever was still unsent is dropped. */
    recordFor(nextUserId: string | null) {
      if (nextUserId !== userId) takeBatch();
      userId = nextUserId;
    },

    record(kind: "screen" | "action", name: string) {
      const event = `${kind}:${name}`;
      if (!userId || !EVENT_NAME.test(event)) return;
      batch.push(event);
      if (batch.length === 1) cancelWait = clock.after(BATCH_WAIT, send);
      if (batch.length === BATCH_SIZE) send();
    },
  };
}

export type Usage = ReturnType<typeof createUsage>;
