import { usePasses } from "@/hooks/usePasses";
import { usePush } from "@/hooks/usePush";
import { useReminders } from "@/hooks/useReminders";

/** What goes on for a signed-in guest whichever screen is open. */
export function GuestBackground() {
  // Keeps every pass stored, so that one never opened still shows at a door with no signal.
  const passes = usePasses();
  useReminders(passes.data);
  usePush();
  return null;
}
