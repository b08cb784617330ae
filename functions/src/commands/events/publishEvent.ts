import { publishEvent } from "@banquette/domain/setup/events/publishEvent";
import { handle } from "../../runner/handler";
import { readEvent } from "./reads";

export const publishEventHandler = handle(publishEvent, { read: readEvent });
