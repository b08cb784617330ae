import { scanEntryHandler } from "./scanEntry";
import { undoEntryHandler } from "./undoEntry";

export const doorHandlers = [scanEntryHandler, undoEntryHandler];
