import { recordPayment } from "@banquette/domain/service/recordPayment";
import { handle } from "../../runner/handler";
import { readBill } from "./readBill";

export const recordPaymentHandler = handle(recordPayment, {
  async read(reader, { bookingId, orderIds }) {
    const [bill] = await Promise.all([
      readBill(reader, bookingId),
      reader.getMany("orders", orderIds ?? []),
    ]);
    return bill;
  },
});
