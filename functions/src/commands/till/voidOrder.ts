import { voidOrder } from "@banquette/domain/till/voidOrder";
import { handle } from "../../runner/handler";
import { readBill } from "../service/readBill";

export const voidOrderHandler = handle(voidOrder, {
  read: (reader, { bookingId }) => readBill(reader, bookingId),
});
