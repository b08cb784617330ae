import WalletManager from "react-native-wallet-manager";
import { z } from "zod";
import type { PassServer, WalletOutcome, WalletService } from "../services";

const offerSchema = z.object({ offered: z.boolean() });
const rejectionSchema = z.object({ code: z.string() });

function outcomeOf(rejection: unknown): WalletOutcome {
  switch (rejectionSchema.safeParse(rejection).data?.code) {
    case "USER_CANCELLED":
      return { ok: true, pass: "declined" };
    case "PASS_ALREADY_EXISTS":
      return { ok: true, pass: "held" };
    case "NETWORK_ERROR":
    case "auth/network-request-failed":
      return { ok: false, reason: "unreachable" };
    default:
      return { ok: false, reason: "wallet_unavailable" };
  }
}

export function createWallet({ url, idToken }: PassServer): WalletService {
  let offered = false;
  return {
    async isOffered() {
      offered ||=
        (await WalletManager.canAddPasses()) &&
        offerSchema.parse(await (await fetch(url)).json()).offered;
      return offered;
    },

    async add(bookingId) {
      try {
        const headers = { Authorization: `Bearer ${await idToken()}` };
        await WalletManager.addPassFromUrl(`${url}?bookingId=${bookingId}`, headers);
        return { ok: true, pass: "added" };
      } catch (rejection) {
        return outcomeOf(rejection);
      }
    },
  };
}
