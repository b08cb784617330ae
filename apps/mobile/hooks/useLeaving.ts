import { useEffect, useState } from "react";

/** For a screen with a `LeaveGuard`: goes a render later, once `leaving` has lifted the guard. */
export function useLeaving() {
  const [exit, setExit] = useState<{ go: () => void } | null>(null);
  useEffect(() => {
    exit?.go();
  }, [exit]);
  return { leaving: exit !== null, leave: (go: () => void) => setExit({ go }) };
}
