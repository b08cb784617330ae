import { FUNCTIONS_REGION } from "@banquette/domain/backend";
import type { Dependencies } from "@banquette/functions/dependencies";
import { createSmtpMailer } from "@banquette/functions/mail/mailer";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { LOOPBACK, PORTS, PROJECT_ID } from "../addresses";

export const MAIL_SETTINGS = {
  url: `smtp://${LOOPBACK}:${PORTS.smtp}?requireTLS=false`,
  from: "Banquette <no-reply@banquette.example>",
};

/** Without this, Google's libraries look for a cloud metadata server. */
export const NO_CLOUD = { METADATA_SERVER_DETECTION: "none" };

export const functionUrl = (name: string) =>
  `http://${LOOPBACK}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;

/** What the server's handlers take, on the emulators, for calling them from this process. */
export function emulatedDependencies(projectId = PROJECT_ID): Dependencies {
  Object.assign(process.env, NO_CLOUD, {
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
  });
  const app = initializeApp({ projectId }, projectId);
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    now: Date.now,
    mail: createSmtpMailer(() => MAIL_SETTINGS),
  };
}
