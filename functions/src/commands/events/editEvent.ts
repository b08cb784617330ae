import { editEvent } from "@banquette/domain/setup/events/editEvent";
import { handle } from "../../runner/handler";
import { readEvent } from "./reads";

export const editEventHandler = handle(editEvent, { read: readEvent });
