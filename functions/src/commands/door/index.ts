import { recordReentryHandler } from "./recordReentry";
import { scanEntryHandler } from "./scanEntry";
import { undoEntryHandler } from "./undoEntry";

export const doorHandlers = [recordReentryHandler, scanEntryHandler, undoEntryHandler];
