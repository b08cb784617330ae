import { moveBooking } from "@banquette/domain/floor/moveBooking";
import { handle } from "../../runner/handler";
import { readLocks } from "../booking/reads";
import { readBill } from "../service/readBill";

export const moveBookingHandler = handle(moveBooking, {
  transactional: true,

  async read(reader, { bookingId, tableId }) {
    const [bill, table] = await Promise.all([
      readBill(reader, bookingId),
      reader.get("tables", tableId),
    ]);
    return {
      ...bill,
      table,
      ...(await readLocks(reader, { eventId: bill.booking?.eventId, tableId })),
    };
  },
});
