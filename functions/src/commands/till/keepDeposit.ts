import { keepDeposit } from "@banquette/domain/till/keepDeposit";
import { handle } from "../../runner/handler";
import { readBill } from "../service/readBill";

export const keepDepositHandler = handle(keepDeposit, {
  read: (reader, { bookingId }) => readBill(reader, bookingId),
});
