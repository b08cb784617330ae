import { startShiftHandler } from "./startShift";

export const shiftHandlers = [startShiftHandler];
