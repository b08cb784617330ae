import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore, setLogLevel } from "firebase/firestore";
import type { PassServer } from "../services";
import { authPersistence } from "./authPersistence";

interface Project {
  projectId: string;
  apiKey: string;
  functionsUrl: string;
}

export function createFirebaseClient({ functionsUrl, ...options }: Project, name?: string) {
  const app = initializeApp(options, name);
  const auth = initializeAuth(app, { persistence: authPersistence() });
  // Firestore logs each lost connection as an error. In a club that is normal, and on screen.
  setLogLevel("silent");

  async function idToken() {
    // Screens show from storage, so they can be used before Auth has restored its user.
    await auth.authStateReady();
    return auth.currentUser?.getIdToken() ?? "";
  }
  return { auth, db: getFirestore(app), functionsUrl, idToken };
}

export type FirebaseClient = ReturnType<typeof createFirebaseClient>;

export const passServerOf = ({ functionsUrl, idToken }: FirebaseClient): PassServer => ({
  url: `${functionsUrl}/walletPass`,
  idToken,
});
