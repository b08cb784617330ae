import { editVenueHandler } from "./editVenue";
import { setVenueLiveHandler } from "./setVenueLive";
import { uploadPictureHandler } from "./uploadPicture";

export const venueHandlers = [editVenueHandler, setVenueLiveHandler, uploadPictureHandler];
