import { SECOND } from "@banquette/domain/time";
import { createStore } from "zustand/vanilla";
import type { Clock, Unsubscribe } from "@/lib/services";

interface Toast {
  tone: "good" | "caution" | "bad" | "info";
  text: string;
}

/** One short message above the screens, for an outcome whose screen has already closed. */
export function createToastStore(clock: Clock) {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let cancelHiding: Unsubscribe | undefined;

  return {
    store,
    show(tone: Toast["tone"], text: string) {
      cancelHiding?.();
      store.setState({ toast: { tone, text } });
      cancelHiding = clock.after((tone === "good" ? 3 : 6) * SECOND, () =>
        store.setState({ toast: null }),
      );
    },
  };
}
