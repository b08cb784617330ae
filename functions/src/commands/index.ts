import { accountHandlers } from "./account";
import { bookingHandlers } from "./booking";
import { cancellationHandlers } from "./cancellation";
import { doorHandlers } from "./door";
import { eventHandlers } from "./events";
import { menuHandlers } from "./menu";
import { planHandlers } from "./plan";
import { serviceHandlers } from "./service";
import { shiftHandlers } from "./shift";
import { teamHandlers } from "./team";
import { venueHandlers } from "./venue";

export const handlers = [
  ...accountHandlers,
  ...bookingHandlers,
  ...cancellationHandlers,
  ...doorHandlers,
  ...eventHandlers,
  ...menuHandlers,
  ...planHandlers,
  ...serviceHandlers,
  ...shiftHandlers,
  ...teamHandlers,
  ...venueHandlers,
];
