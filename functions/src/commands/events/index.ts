import { cancelEventHandler } from "./cancelEvent";
import { copyEventHandler } from "./copyEvent";
import { createEventHandler } from "./createEvent";
import { deleteDraftHandler } from "./deleteDraft";
import { editEventHandler } from "./editEvent";
import { editEventTablesHandler } from "./editEventTables";
import { publishEventHandler } from "./publishEvent";

export const eventHandlers = [
  cancelEventHandler,
  copyEventHandler,
  createEventHandler,
  deleteDraftHandler,
  editEventHandler,
  editEventTablesHandler,
  publishEventHandler,
];
