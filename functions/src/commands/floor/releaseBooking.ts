import { releaseBooking } from "@banquette/domain/floor/releaseBooking";
import { handle } from "../../runner/handler";
import { readBooking } from "../booking/reads";

export const releaseBookingHandler = handle(releaseBooking, {
  read: readBooking,
});
