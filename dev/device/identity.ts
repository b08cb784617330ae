import Constants from "expo-constants";
import { LOOPBACK } from "../addresses";

/** The emulators run on the computer that serves the bundle. */
export const stackHost = Constants.expoConfig?.hostUri?.split(":")[0] ?? LOOPBACK;

/** Only a browser plays several devices. */
export const deviceName: string | undefined = undefined;
