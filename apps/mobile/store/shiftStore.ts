import { shiftSchema, type Shift } from "@banquette/domain/model/shift";
import { createStore } from "zustand/vanilla";
import { workNight, type WorkingNight } from "@/lib/outbox/workNight";
import type { Shelf } from "@/lib/storage/shelf";

type Dependencies = Parameters<typeof workNight>[1] & { shelf: Shelf };

/** The shift that this phone is working. It survives a restart with no server. */
export async function createShiftStore(dependencies: Dependencies) {
  const { shelf } = dependencies;
  const { data: stored } = await shelf.read("shift", shiftSchema.nullable());
  const store = createStore<{ night: WorkingNight | null }>(() => ({
    night: stored ? workNight(stored, dependencies) : null,
  }));

  return {
    store,
    async switchTo(shift: Shift | null) {
      await shelf.write("shift", shift);
      store.getState().night?.close();
      store.setState({ night: shift && workNight(shift, dependencies) });
    },
  };
}
