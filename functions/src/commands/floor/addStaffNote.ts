import { addStaffNote } from "@banquette/domain/floor/addStaffNote";
import { handle } from "../../runner/handler";

export const addStaffNoteHandler = handle(addStaffNote, {
  read: async (reader, { bookingId }) => ({ booking: await reader.get("bookings", bookingId) }),
});
