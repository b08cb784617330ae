import { partiesExpected } from "@banquette/domain/setup/plan/bookedTable";
import { editTable } from "@banquette/domain/setup/plan/editTable";
import { handle } from "../../runner/handler";
import { readBookedTable, readTables } from "./reads";

export const editTableHandler = handle(editTable, {
  transactional: true,

  async read(reader, { tableId, before, after }, { caller, now }) {
    const renames = after.label !== before.label;
    const [booked, tables] = await Promise.all([
      readBookedTable(reader, tableId, caller),
      renames ? readTables(reader, caller) : [],
    ]);
    const parties = renames ? partiesExpected(booked, now) : [];
    const orderIds = parties.flatMap(({ booking }) => booking.orderIds);
    return { ...booked, tables, orders: await reader.getMany("orders", orderIds) };
  },
});
