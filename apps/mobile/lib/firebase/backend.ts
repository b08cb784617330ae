import {
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from "firebase/auth";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import type { Backend } from "../backend";
import { call } from "./call";
import type { FirebaseClient } from "./client";
import { listen } from "./listen";
import { ownDocuments } from "./ownDocuments";
import { finishSignIn } from "./signIn";

export const createBackend = ({ auth, db, ...functions }: FirebaseClient): Backend => ({
  call: (name, payload, signal) => call(functions, name, payload, signal),
  listen: (query, observer) => listen(db, query, observer),
  reconnect: () => disableNetwork(db).then(() => enableNetwork(db)),
  signInWithPassword: (email, password) =>
    finishSignIn(auth, signInWithEmailAndPassword(auth, email, password)),
  signInWithToken: (token) => finishSignIn(auth, signInWithCustomToken(auth, token)),
  signOut: () => signOut(auth),
  onUserChange: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  ...ownDocuments(db),
});
