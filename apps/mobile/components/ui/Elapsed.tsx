import { SECOND } from "@banquette/domain/time";
import { useNow } from "@/hooks/useNow";
import { stopwatch } from "@/lib/i18n/format";

/** A running time, inside a `Text`. It ticks alone, so that nothing around it is redrawn. */
export function Elapsed({ since }: { since: number }) {
  return stopwatch(useNow(SECOND) - since);
}
