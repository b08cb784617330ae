import { editEvent } from "@banquette/domain/setup/events/editEvent";
import { handle } from "../../runner/handler";
import { readUpload } from "../venue/readUpload";
import { readEvent } from "./reads";

export const editEventHandler = handle(editEvent, {
  async read(reader, { eventId, before, after }, context) {
    const [state, upload] = await Promise.all([
      readEvent(reader, { eventId }, context),
      readUpload(reader, after.coverUrl, before.coverUrl),
    ]);
    return { ...state, upload };
  },
});
