import { resizeParty } from "@banquette/domain/floor/resizeParty";
import { handle } from "../../runner/handler";
import { readBooking } from "../booking/reads";

export const resizePartyHandler = handle(resizeParty, {
  // The table must not lose seats between the read and the commit.
  transactional: true,

  read: readBooking,
});
