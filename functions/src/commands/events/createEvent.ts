import { createEvent } from "@banquette/domain/setup/events/createEvent";
import { handle } from "../../runner/handler";
import { readUpload } from "../venue/readUpload";
import { readEvent } from "./reads";

export const createEventHandler = handle(createEvent, {
  async read(reader, command, context) {
    const [state, upload] = await Promise.all([
      readEvent(reader, command, context),
      readUpload(reader, command.coverUrl),
    ]);
    return { ...state, upload };
  },
});
