import type { PushMessage, PushService } from "@/lib/services";
import { deviceName } from "./identity";

const listeners = new Set<(message: PushMessage) => void>();

/** The tokens handed out since the app started. */
export const pushTokens = new Set<string>();

export const sendPush = (message: PushMessage) => listeners.forEach((receive) => receive(message));

export const fakePush: PushService = {
  register() {
    const token = `fake-token-${deviceName ?? "device"}`;
    pushTokens.add(token);
    return Promise.resolve(token);
  },
  onReceive(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
