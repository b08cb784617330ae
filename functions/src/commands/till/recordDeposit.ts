import { recordDeposit } from "@banquette/domain/till/recordDeposit";
import { handle } from "../../runner/handler";
import { readBill } from "../service/readBill";

export const recordDepositHandler = handle(recordDeposit, {
  async read(reader, { bookingId }) {
    const bill = await readBill(reader, bookingId);
    return { ...bill, event: await reader.get("events", bill.booking?.eventId) };
  },
});
