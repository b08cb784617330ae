import type { PassServer, Services } from "../services";
import { createReminders } from "./reminders";
import { createWallet } from "./wallet";

/** The services whose native modules are not Expo's. Importing this throws where they are not linked. */
export const linkedServices = (server: PassServer): Pick<Services, "reminders" | "wallet"> => ({
  reminders: createReminders(),
  wallet: createWallet(server),
});
