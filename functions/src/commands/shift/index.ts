import { endShiftHandler } from "./endShift";
import { settleConflictHandler } from "./settleConflict";
import { startShiftHandler } from "./startShift";

export const shiftHandlers = [endShiftHandler, settleConflictHandler, startShiftHandler];
