import { deleteDraft } from "@banquette/domain/setup/events/deleteDraft";
import { handle } from "../../runner/handler";
import { readEvent } from "./reads";

export const deleteDraftHandler = handle(deleteDraft, { read: readEvent });
