import { mayActAs } from "@banquette/domain/model/profile";
import { useStore } from "zustand";
import { venueTeam } from "@/lib/firebase/queries/manage";
import { openConflicts } from "@/lib/firebase/queries/staff";
import { useLive } from "./useLive";
import { useProfile } from "./useProfile";
import { useStaff } from "./useStaff";

/** Whether the account manages the venue, whatever role it works tonight. */
export function useIsManager() {
  const { data: profile } = useProfile();
  return !!profile && mayActAs(profile, "manager");
}

export function useOpenConflicts() {
  const { venueId } = useStaff();
  return useLive(useIsManager() ? openConflicts(venueId) : null).data ?? [];
}

/** For a manager: what deactivated colleagues left unsent on this phone. */
export function useLeftBehind() {
  const { venueId, leftBehind } = useStaff();
  const entries = useStore(leftBehind.store, (state) => state.entries);
  const { data: team } = useLive(useIsManager() && entries.length > 0 ? venueTeam(venueId) : null);
  return entries.flatMap((left) => {
    const owner = team?.find(({ id, active }) => id === left.userId && !active);
    return owner ? [{ ...left, by: owner.displayName }] : [];
  });
}
