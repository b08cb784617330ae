import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";
import { systemClock } from "@/lib/clock";
import type * as Linked from "@/lib/device/linkedServices";
import { remindWhileOpen } from "@/lib/reminders/whileOpen";
import { sendPush } from "./fakePush";

/** A reminder shows inside the app, and the Wallet button answers that it cannot make a pass. */
const standIns: typeof Linked.linkedServices = () => ({
  reminders: {
    ...remindWhileOpen(systemClock, sendPush),
    isAllowed: () => Promise.resolve(true),
    askPermission: () => Promise.resolve(true),
    onOpen: () => () => {},
  },
  wallet:
    Platform.OS === "ios"
      ? {
          isOffered: () => Promise.resolve(true),
          add: () => Promise.resolve({ ok: false, reason: "wallet_unavailable" }),
        }
      : null,
});

export const linkedServicesOrStandIns = isRunningInExpoGo()
  ? standIns
  : // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would throw in Expo Go.
    (require("@/lib/device/linkedServices") as typeof Linked).linkedServices;
