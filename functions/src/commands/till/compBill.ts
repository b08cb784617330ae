import { compBill } from "@banquette/domain/till/compBill";
import { handle } from "../../runner/handler";
import { readBill } from "../service/readBill";

export const compBillHandler = handle(compBill, {
  read: (reader, { bookingId }) => readBill(reader, bookingId),
});
