import { recordRefund } from "@banquette/domain/till/recordRefund";
import { handle } from "../../runner/handler";
import { readBillAndEvent } from "../service/readBill";

export const recordRefundHandler = handle(recordRefund, {
  read: (reader, { bookingId }) => readBillAndEvent(reader, bookingId),
});
