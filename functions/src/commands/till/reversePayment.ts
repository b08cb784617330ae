import { reversePayment } from "@banquette/domain/till/reversePayment";
import { handle } from "../../runner/handler";
import { readBill } from "../service/readBill";

export const reversePaymentHandler = handle(reversePayment, {
  async read(reader, { bookingId, paymentId }) {
    const [bill, payment] = await Promise.all([
      readBill(reader, bookingId),
      reader.get("payments", paymentId),
    ]);
    return { ...bill, payment };
  },
});
