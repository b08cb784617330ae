import { usePasses } from "@/hooks/usePasses";

/** What goes on for a signed-in guest whichever screen is open. */
export function GuestBackground() {
  // Keeps every pass stored, so that one never opened still shows at a door with no signal.
  usePasses();
  return null;
}
