import { reopenBooking } from "@banquette/domain/floor/reopenBooking";
import { handle } from "../../runner/handler";
import { readBooking, readLocks } from "../booking/reads";

export const reopenBookingHandler = handle(reopenBooking, {
  transactional: true,

  async read(reader, command) {
    const state = await readBooking(reader, command);
    return { ...state, ...(await readLocks(reader, state.booking ?? {})) };
  },
});
