import { accountHandlers } from "./account";
import { bookingHandlers } from "./booking";
import { doorHandlers } from "./door";
import { eventHandlers } from "./events";
import { floorHandlers } from "./floor";
import { menuHandlers } from "./menu";
import { planHandlers } from "./plan";
import { serviceHandlers } from "./service";
import { shiftHandlers } from "./shift";
import { teamHandlers } from "./team";
import { tillHandlers } from "./till";
import { venueHandlers } from "./venue";

export const handlers = [
  ...accountHandlers,
  ...bookingHandlers,
  ...doorHandlers,
  ...eventHandlers,
  ...floorHandlers,
  ...menuHandlers,
  ...planHandlers,
  ...serviceHandlers,
  ...shiftHandlers,
  ...teamHandlers,
  ...tillHandlers,
  ...venueHandlers,
];
