import { mayActAs } from "@banquette/domain/model/profile";
import { useStore } from "zustand";
import { openConflicts } from "@/lib/firebase/queries/staff";
import { disagreement, isSetAside, type OutboxEntry } from "@/lib/outbox/entry";
import { useLive } from "./useLive";
import { useProfile } from "./useProfile";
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

/** Whether the account manages the venue, whatever role it works tonight. */
export function useIsManager() {
  const { data: profile } = useProfile();
  return !!profile && mayActAs(profile, "manager");
}

/** The venue's unsettled conflicts, for a manager. */
export function useOpenConflicts() {
  const { venueId } = useStaff();
  return useLive(useIsManager() ? openConflicts(venueId) : null).data ?? [];
}
