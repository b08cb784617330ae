import { createContext, use } from "react";
import { useStore } from "zustand";
import type { NightView, WorkingNight } from "@/lib/outbox/workNight";
import type { StaffAccount } from "@/store/account";

// Provided by the staff layouts, so that a screen on its way out never sees them vanish.
export const StaffContext = createContext<StaffAccount | null>(null);
export const NightContext = createContext<WorkingNight | null>(null);

export function useStaff() {
  const staff = use(StaffContext);
  if (!staff) throw new Error("A staff screen is shown outside the staff layout.");
  return staff;
}

/** Null between shifts. */
export const useCurrentNight = () => useStore(useStaff().shifts.store, (state) => state.night);

/** The shift, and `act`, which sends a staff action through the outbox. */
export function useWorkingNight() {
  const night = use(NightContext);
  if (!night) throw new Error("A shift's screen is shown outside the shift layout.");
  return night;
}

/** Part of the night, with this phone's pending actions applied. */
export const useNight = <Part>(select: (night: NightView) => Part) =>
  useStore(useWorkingNight().store, select);
