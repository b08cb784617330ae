import { recordPayment } from "@banquette/domain/service/recordPayment";
import { handle } from "../../runner/handler";
import { readBill } from "./readBill";

export const recordPaymentHandler = handle(recordPayment, {
  read: (reader, { bookingId }) => readBill(reader, bookingId),
});
