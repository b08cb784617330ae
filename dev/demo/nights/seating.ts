import type { Table } from "@banquette/domain/model/floor";
import type { Profile } from "@banquette/domain/model/profile";
import { sortBy } from "es-toolkit";
import { crowd } from "../guests";
import { cycle, stableId } from "../stableId";
import type { Night } from "./calendar";
import type { Party } from "./parties";

/** Left for whoever is trying the app. */
const ALWAYS_FREE = "T1";

export interface SeatedParty extends Party {
  guest: Profile;
  table: Table;
}

/** Gives each party a guest and a table, differently each night. One that no table fits stays home. */
export function seatParties(night: Night, tables: Table[], testGuest?: Profile): SeatedParty[] {
  const shuffled = <Item extends { id: string }>(items: Item[]) =>
    sortBy(items, [({ id }) => stableId(night.event.title, id)]);
  const guests = [...(night.withTestGuest && testGuest ? [testGuest] : []), ...shuffled(crowd)];
  const free = new Set(shuffled(tables).filter(({ label }) => label !== ALWAYS_FREE));

  return night.parties.flatMap((party, index) => {
    const table = [...free].find(
      ({ category, seats }) => category === party.category && seats >= party.size,
    );
    if (!table) return [];
    free.delete(table);
    return { ...party, table, guest: cycle(guests, index) };
  });
}
