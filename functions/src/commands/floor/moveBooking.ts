import { moveBooking } from "@banquette/domain/floor/moveBooking";
import { tableLockId } from "@banquette/domain/model/locks";
import { handle } from "../../runner/handler";
import { readBill } from "../service/readBill";

export const moveBookingHandler = handle(moveBooking, {
  transactional: true,

  async read(reader, { bookingId, tableId }) {
    const [bill, table] = await Promise.all([
      readBill(reader, bookingId),
      reader.get("tables", tableId),
    ]);
    const eventId = bill.booking?.eventId;
    const tableTaken =
      !!eventId && (await reader.isTaken(`tableLocks/${tableLockId(eventId, tableId)}`));
    return { ...bill, table, tableTaken };
  },
});
