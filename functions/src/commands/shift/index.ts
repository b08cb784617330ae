import { settleConflictHandler } from "./settleConflict";
import { startShiftHandler } from "./startShift";

export const shiftHandlers = [settleConflictHandler, startShiftHandler];
