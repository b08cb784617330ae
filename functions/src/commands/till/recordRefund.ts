import { recordRefund } from "@banquette/domain/till/recordRefund";
import { handle } from "../../runner/handler";
import { readBill } from "../service/readBill";

export const recordRefundHandler = handle(recordRefund, {
  read: (reader, { bookingId }) => readBill(reader, bookingId),
});
