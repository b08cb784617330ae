import { chargeShortfall } from "@banquette/domain/till/chargeShortfall";
import { handle } from "../../runner/handler";
import { readBill } from "../service/readBill";

export const chargeShortfallHandler = handle(chargeShortfall, {
  read: (reader, { bookingId }) => readBill(reader, bookingId),
});
