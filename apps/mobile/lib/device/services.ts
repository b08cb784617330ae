import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { AppState } from "react-native";
import { systemClock } from "../clock";
import type { Services } from "../services";
import { onLinkChange } from "./link";

/** The services that come from the device itself, which every entry point shares. */
export const deviceServices = (): Pick<
  Services,
  "storage" | "clock" | "connectivity" | "newId"
> => ({
  storage: AsyncStorage,
  clock: systemClock,
  newId: randomUUID,
  connectivity: {
    onLinkChange,
    onForegroundChange(listener) {
      const subscription = AppState.addEventListener("change", (state) =>
        listener(state !== "background"),
      );
      return () => subscription.remove();
    },
  },
});
