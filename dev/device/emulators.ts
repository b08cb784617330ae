import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { createFirebaseClient } from "@/lib/firebase/client";
import { PORTS, PROJECT_ID } from "../addresses";

export function connectToEmulators(host: string, deviceName?: string) {
  const client = createFirebaseClient({ projectId: PROJECT_ID, apiKey: "demo" }, deviceName);
  connectAuthEmulator(client.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.db, host, PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, PORTS.functions);
  return client;
}
