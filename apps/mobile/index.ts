import { deviceServices } from "@/lib/device/services";
import { createBackend } from "@/lib/firebase/backend";
import { createFirebaseClient } from "@/lib/firebase/client";
import { start, startUnconfigured } from "./start";

// Expo inlines a variable only where its name is written out.
const settings = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
};
const { EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId, EXPO_PUBLIC_FIREBASE_API_KEY: apiKey } =
  settings;

if (projectId && apiKey) {
  start({
    ...deviceServices(),
    backend: createBackend(createFirebaseClient({ projectId, apiKey })),
    media: { urlFor: (url) => url },
  });
} else {
  startUnconfigured(Object.entries(settings).flatMap(([name, value]) => (value ? [] : [name])));
}
