import { copyEvent } from "@banquette/domain/setup/events/copyEvent";
import { handle } from "../../runner/handler";
import { findUpcoming, readEvent } from "./reads";

export const copyEventHandler = handle(copyEvent, {
  // Two managers copying together must not both find the same week empty.
  transactional: true,

  async read(reader, command, context) {
    const [state, upcoming] = await Promise.all([
      readEvent(reader, command, context),
      findUpcoming(reader, context.caller, context.now),
    ]);
    return { ...state, upcoming };
  },
});
