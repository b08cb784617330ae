import { FUNCTIONS_REGION } from "@banquette/domain/backend";
import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore, setLogLevel } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { authPersistence } from "./authPersistence";

export function createFirebaseClient(options: FirebaseOptions, name?: string) {
  const app = initializeApp(options, name);
  // Firestore logs each lost connection as an error. In a club that is normal, and on screen.
  setLogLevel("silent");
  return {
    auth: initializeAuth(app, { persistence: authPersistence() }),
    db: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export type FirebaseClient = ReturnType<typeof createFirebaseClient>;
