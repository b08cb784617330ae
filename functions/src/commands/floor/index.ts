import { addStaffNoteHandler } from "./addStaffNote";
import { bookForGuestHandler } from "./bookForGuest";
import { closeBookingHandler } from "./closeBooking";
import { moveBookingHandler } from "./moveBooking";
import { releaseBookingHandler } from "./releaseBooking";
import { reopenBookingHandler } from "./reopenBooking";
import { resizePartyHandler } from "./resizeParty";

export const floorHandlers = [
  addStaffNoteHandler,
  bookForGuestHandler,
  closeBookingHandler,
  moveBookingHandler,
  releaseBookingHandler,
  reopenBookingHandler,
  resizePartyHandler,
];
