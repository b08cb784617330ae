import { FUNCTIONS_REGION } from "@banquette/domain/backend";
import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { createFirebaseClient } from "@/lib/firebase/client";
import { LOOPBACK, LOOPBACK_NAME, PORTS, PROJECT_ID } from "../addresses";

/**
 * A browser opens six connections to one host, and a phone that reconnects can hold two. So half of
 * the side-by-side phones call Firestore's emulator by this machine's other name.
 */
const firestoreHost = (host: string, deviceName = "") =>
  host === LOOPBACK && ["waiter", "bar"].includes(deviceName) ? LOOPBACK_NAME : host;

export function connectToEmulators(host: string, deviceName?: string) {
  const functionsUrl = `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
  const client = createFirebaseClient(
    { projectId: PROJECT_ID, apiKey: "demo", functionsUrl },
    deviceName,
  );
  connectAuthEmulator(client.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.db, firestoreHost(host, deviceName), PORTS.firestore);
  return client;
}
