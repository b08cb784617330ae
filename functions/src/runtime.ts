import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { defineSecret, defineString } from "firebase-functions/params";
import type { Dependencies } from "./dependencies";
import { createSmtpMailer } from "./mail/mailer";

/** An endpoint that sends mail lists this among its secrets. */
export const smtpUrl = defineSecret("SMTP_URL");
const mailFrom = defineString("MAIL_FROM");

const app = initializeApp();

/** The real services. Only endpoints import this; handlers are handed it. */
export const dependencies: Dependencies = {
  db: getFirestore(app),
  auth: getAuth(app),
  now: Date.now,
  mail: createSmtpMailer(() => ({ url: smtpUrl.value(), from: mailFrom.value() })),
};
