import { SECOND } from "@banquette/domain/time";
import { isCallFailure } from "../backend";
import type { Connection } from "../connection";
import type { Clock, Unsubscribe } from "../services";
import { queued, withReply, type OutboxEntry } from "./entry";
import type { Journal } from "./journal";

/** Short, since a repeat is harmless and everything behind this entry is waiting. */
const SEND_TIMEOUT = 6 * SECOND;
const RETRY_DELAY = 2 * SECOND;

/** Sends the journal's entries one at a time, in order, whenever the server can be reached. */
export function startSender(journal: Journal, connection: Connection, clock: Clock) {
  /** Entries of this run that no request has carried. One from an earlier run may have been sent. */
  const neverSent = new Set<string>();
  let sending = false;
  let stopped = false;
  let cancelRetry: Unsubscribe | undefined;

  function takeNext(entries: OutboxEntry[]) {
    const command = stopped || !connection.isOnline() ? undefined : queued(entries)[0]?.command;
    if (command) neverSent.delete(command.id);
    else sending = false;
    return command;
  }

  async function drain() {
    if (sending) return;
    sending = true;
    cancelRetry?.();
    for (;;) {
      const command = await journal.inspect(takeNext);
      if (!command) return;
      const reply = await connection.call("command", command, SEND_TIMEOUT);
      // The account's next sign-in owns the journal now, and will ask again.
      if (stopped) return;
      if (!isCallFailure(reply)) {
        await journal.update(command.id, (entry) => withReply(entry, reply, command));
        continue;
      }
      if (reply.reason === "server_failure") {
        await journal.update(command.id, (entry) => ({ ...entry, failures: entry.failures + 1 }));
      }
      sending = false;
      cancelRetry = clock.after(RETRY_DELAY, wake);
      return;
    }
  }

  const wake = () => void drain();
  const subscriptions = [journal.store.subscribe(wake), connection.store.subscribe(wake)];

  return {
    neverSent,
    stop() {
      stopped = true;
      cancelRetry?.();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
