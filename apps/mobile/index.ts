import { FUNCTIONS_REGION } from "@banquette/domain/backend";
import { linkedServices } from "@/lib/device/linkedServices";
import { deviceServices } from "@/lib/device/services";
import { createBackend } from "@/lib/firebase/backend";
import { createFirebaseClient, passServerOf } from "@/lib/firebase/client";
import { createMediaStore } from "@/lib/mediaStore";
import { start, startUnconfigured } from "./start";

// Expo inlines a variable only where its name is written out.
const settings = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
};
const { EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId, EXPO_PUBLIC_FIREBASE_API_KEY: apiKey } =
  settings;

if (projectId && apiKey) {
  const functionsUrl = `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`;
  const client = createFirebaseClient({ projectId, apiKey, functionsUrl });
  start({
    ...deviceServices(),
    ...linkedServices(passServerOf(client)),
    backend: createBackend(client),
    // There is no push vendor: reminders are local, and notices come in the app and by email.
    push: { register: () => Promise.resolve(null), onReceive: () => () => {} },
    media: createMediaStore(functionsUrl),
  });
} else {
  startUnconfigured(Object.entries(settings).flatMap(([name, value]) => (value ? [] : [name])));
}
