import { reverseComp } from "@banquette/domain/till/reverseComp";
import { handle } from "../../runner/handler";
import { readBill } from "../service/readBill";

export const reverseCompHandler = handle(reverseComp, {
  read: (reader, { bookingId }) => readBill(reader, bookingId),
});
