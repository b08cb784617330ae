import { SECOND } from "@banquette/domain/time";
import { useEffect, useState } from "react";
import { useApp } from "./useApp";

const SNAPSHOT_GRACE = 5 * SECOND;

/** A command's reply can beat its snapshot, so a missing record gets a moment to appear. */
export function useIsOverdue(missing: boolean) {
  const { clock } = useApp().services;
  const [waited, setWaited] = useState(false);
  useEffect(
    () => (missing ? clock.after(SNAPSHOT_GRACE, () => setWaited(true)) : undefined),
    [clock, missing],
  );
  return missing && waited;
}
