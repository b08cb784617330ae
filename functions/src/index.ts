import { FUNCTIONS_REGION, PING } from "@banquette/domain/backend";
import { isEqual } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import { defineInt, defineSecret, defineString } from "firebase-functions/params";
import { handlers } from "./commands";
import type { Dependencies } from "./dependencies";
import { createSmtpMailer } from "./mail/mailer";
import { callerOf } from "./runner/caller";
import { markFailure } from "./runner/markFailure";
import { createCommandRunner } from "./runner/runCommand";
import { handleSignIn } from "./signIn";

const smtpUrl = defineSecret("SMTP_URL");
const mailFrom = defineString("MAIL_FROM");
const warmInstances = defineInt("WARM_INSTANCES", { default: 1 });

const app = initializeApp();
const dependencies: Dependencies = {
  db: getFirestore(app),
  auth: getAuth(app),
  now: Date.now,
  mail: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
};
const runCommand = createCommandRunner(dependencies, handlers);
const region = FUNCTIONS_REGION;

/** One callable for every write, so that one warm instance serves the whole night. */
export const command = onCall<unknown>({ region, minInstances: warmInstances }, ({ auth, data }) =>
  isEqual(data, PING) ? { ok: true } : runCommand(callerOf(auth?.token), data).catch(markFailure),
);

/** Apart from `command`, so that hashing a password never delays a scan. */
export const signIn = onCall<unknown>({ region, secrets: [smtpUrl] }, ({ data, rawRequest }) =>
  handleSignIn(dependencies, data, rawRequest.ip).catch(markFailure),
);
