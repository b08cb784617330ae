import { changeParty } from "@banquette/domain/booking/changeParty";
import { handle } from "../../runner/handler";
import { readBooking } from "./reads";

export const changePartyHandler = handle(changeParty, {
  // The table must not lose seats between the read and the commit.
  transactional: true,

  read: readBooking,
});
