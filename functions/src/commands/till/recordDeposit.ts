import { recordDeposit } from "@banquette/domain/till/recordDeposit";
import { handle } from "../../runner/handler";
import { readBillAndEvent } from "../service/readBill";

export const recordDepositHandler = handle(recordDeposit, {
  read: (reader, { bookingId }) => readBillAndEvent(reader, bookingId),
});
