import { shiftSchema, type Shift } from "@banquette/domain/model/shift";
import { xor } from "es-toolkit/array/xor";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { workNight, type WorkingNight } from "@/lib/outbox/workNight";
import type { Shelf } from "@/lib/storage/shelf";

type Dependencies = Parameters<typeof workNight>[1] & { shelf: Shelf };

/** The shift that this phone is working. It survives a restart with no server. */
export async function createShiftStore(dependencies: Dependencies) {
  const { shelf } = dependencies;
  const { data: stored } = await shelf.read("shift", shiftSchema.nullable());
  const { data: ownTableIds = [] } = await shelf.read("ownTables", z.array(z.string()));
  const store = createStore<{ night: WorkingNight | null; ownTableIds: string[] }>(() => ({
    ownTableIds,
    night: stored ? workNight(stored, dependencies) : null,
  }));

  function setOwnTables(tableIds: string[]) {
    store.setState({ ownTableIds: tableIds });
    void shelf.write("ownTables", tableIds);
  }

  return {
    store,
    toggleOwnTable: (tableId: string) => setOwnTables(xor(store.getState().ownTableIds, [tableId])),
    async switchTo(shift: Shift | null) {
      // Last night's choice would silence tonight's calls.
      if (shift?.eventId !== store.getState().night?.shift.eventId) setOwnTables([]);
      await shelf.write("shift", shift);
      store.getState().night?.close();
      store.setState({ night: shift && workNight(shift, dependencies) });
    },
  };
}
