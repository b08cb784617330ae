import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";
import type { Mailer } from "./mail/mailer";

/** Everything outside that a handler touches. The entry point builds it. */
export interface Dependencies {
  db: Firestore;
  auth: Auth;
  now: () => number;
  mail: Mailer;
}
