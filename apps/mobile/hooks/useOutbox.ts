import { useStore } from "zustand";
import { disagreement, isSetAside, type OutboxEntry } from "@/lib/outbox/entry";
import { useStaff } from "./useStaff";

export function useOutbox() {
  const { entries, damaged, storageFailing } = useStore(useStaff().outbox.store);
  const unsent = entries.filter((entry) => !entry.reply);
  return {
    unsent,
    /** Without those whose screens are still waiting, which are most often through in a blink. */
    waiting: unsent.filter((entry) => entry.answeredBy && !isSetAside(entry)),
    troubled: entries.filter((entry) => isSetAside(entry) || disagreement(entry)),
    damaged,
    storageFailing,
  };
}

/** Whether this phone has answered for a matching action that the server has yet to confirm. */
export const useIsPending = (matches: (command: OutboxEntry["command"]) => boolean) =>
  useStore(useStaff().outbox.store, ({ entries }) =>
    entries.some(({ answeredBy, reply, command }) => answeredBy && !reply && matches(command)),
  );
