import type { PassServer } from "../services";
import type { FirebaseClient } from "./client";

export const passServerOf = ({ auth }: FirebaseClient, functionsUrl: string): PassServer => ({
  url: `${functionsUrl}/walletPass`,
  async idToken() {
    // The pass shows from storage, so it can be tapped before Auth has restored its user.
    await auth.authStateReady();
    return auth.currentUser?.getIdToken() ?? "";
  },
});
