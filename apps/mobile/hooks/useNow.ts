import { SECOND } from "@banquette/domain/time";
import { useEffect, useState } from "react";
import { useApp } from "./useApp";

/** The time, refreshed so that cutoffs and countdowns move while a screen stays open. */
export function useNow(every = 15 * SECOND) {
  const { clock } = useApp().services;
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    let cancel = clock.after(every, function tick() {
      setNow(clock.now());
      cancel = clock.after(every, tick);
    });
    return () => cancel();
  }, [clock, every]);
  return now;
}
