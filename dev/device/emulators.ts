import { FUNCTIONS_REGION } from "@banquette/domain/backend";
import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { createFirebaseClient } from "@/lib/firebase/client";
import { PORTS, PROJECT_ID } from "../addresses";

export function connectToEmulators(host: string, deviceName?: string) {
  const functionsUrl = `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
  const client = createFirebaseClient(
    { projectId: PROJECT_ID, apiKey: "demo", functionsUrl },
    deviceName,
  );
  connectAuthEmulator(client.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.db, host, PORTS.firestore);
  return client;
}
