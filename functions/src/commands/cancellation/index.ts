import { cancelEventHandler } from "./cancelEvent";

export const cancellationHandlers = [cancelEventHandler];
