import { bookingHandlers } from "./booking";
import { doorHandlers } from "./door";
import { serviceHandlers } from "./service";
import { shiftHandlers } from "./shift";

export const handlers = [...bookingHandlers, ...doorHandlers, ...serviceHandlers, ...shiftHandlers];
