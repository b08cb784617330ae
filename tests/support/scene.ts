import { randomUUID } from "node:crypto";
import { DAY } from "@banquette/domain/time";
import { lineOf, type Club } from "./club";

export const uniqueLabel = () => randomUUID().slice(0, 8);

/** Brings one new guest to whichever point of the night a command needs. */
export async function setScene(club: Club) {
  const [owner, manager] = await Promise.all([club.guest(), club.staff("manager")]);
  const eventId = club.event.id;
  const lines = [lineOf(club.menu.rose)];
  const tableIds: string[] = [];
  async function table(minSpendCents = 0) {
    const added = await club.addTable({ label: uniqueLabel(), minSpendCents });
    tableIds.push(added.id);
    return added;
  }
  const laterEvent = async (status: "draft" | "published" = "published") => ({
    eventId: (await club.addEvent({ title: uniqueLabel(), startsAt: Date.now() + 7 * DAY, status }))
      .id,
  });

  async function booked({
    minSpendCents = 0,
    ...fields
  }: { minSpendCents?: number; eventId?: string } = {}) {
    const { id: tableId } = await table(minSpendCents);
    const bookingId = await owner.does("bookTable", { eventId, tableId, partySize: 2, ...fields });
    const { entryCode: code } = await club.get("bookings", bookingId);
    return { bookingId, pass: { eventId, code, bookingId } };
  }

  /** A booking on which the manager has sent one command, and that command's id. */
  async function after(type: string, fields: object = {}) {
    const { bookingId, pass } = await booked();
    return { bookingId, id: await manager.does(type, { ...pass, ...fields }) };
  }

  return { club, owner, manager, eventId, lines, table, tableIds, laterEvent, booked, after };
}

export type Scene = Awaited<ReturnType<typeof setScene>>;
