import type { signInRequestSchema, SignInResult } from "@banquette/domain/account/signIn";
import { SECOND } from "@banquette/domain/time";
import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import { identitySchema, type CallFailure, type Identity, type SignedIn } from "@/lib/backend";
import { orAfter } from "@/lib/waiting";
import { openAccount, privateShelf, type Account, type AccountDependencies } from "./account";

interface SessionState {
  restored: boolean;
  account: Account | null;
  /** Why the server signed a staff member out, for the sign-in screen to say. */
  revoked: "deactivated" | "password_reset" | null;
}

/** Offline, a last write would never be answered. */
const LAST_TASKS_DEADLINE = 2 * SECOND;

/** Who is signed in. It is restored from storage, because Auth can take a minute on weak signal. */
export function createSessionStore(dependencies: AccountDependencies) {
  const { backend, clock, connection, shelf } = dependencies;
  const store = createStore<SessionState>(() => ({
    restored: false,
    account: null,
    revoked: null,
  }));
  const lastTasks = new Set<() => Promise<void>>();
  let signingOut = Promise.resolve();

  async function open(identity: Identity) {
    const account = await openAccount(identity, dependencies);
    store.setState({ account, revoked: null });

    function checkAccess() {
      const { status, docs: [profile] = [] } = account.profile.getState();
      if (status !== "live" || store.getState().account !== account) return;
      if (!profile?.active) void signOut(identity.staff && "deactivated");
      else if (identity.staff && profile.epoch > identity.staff.epoch)
        void signOut("password_reset");
    }
    account.profile.subscribe(checkAccess);
    checkAccess();
  }

  async function close(account: Account, revoked: SessionState["revoked"]) {
    const tidied = Promise.allSettled([...lastTasks].map((task) => task()));
    account.stopListening();
    await shelf.remove("identity");
    await privateShelf(shelf).clear();
    // They will never sign in again, so this is the last chance to hand in what they took.
    if (revoked === "deactivated") await account.staff?.outbox.flush();
    account.staff?.outbox.close();
    await orAfter(clock, LAST_TASKS_DEADLINE, tidied, []);
    await backend.signOut();
  }

  function signOut(revoked: SessionState["revoked"] = null) {
    const { account } = store.getState();
    if (account) {
      store.setState({ account: null, revoked });
      signingOut = close(account, revoked);
    }
    return signingOut;
  }

  async function signIn(attempt: () => Promise<SignedIn>) {
    await signOut(store.getState().revoked);
    const result = await attempt();
    if (result.ok) {
      await shelf.write("identity", result.identity);
      await open(result.identity);
    }
    return result;
  }

  async function restore() {
    const { data: identity } = await shelf.read("identity", identitySchema);
    // With nobody stored, finish a sign-out that closing the app may have cut short.
    await (identity ? open(identity) : privateShelf(shelf).clear());
    if (!identity) void backend.signOut();
    store.setState({ restored: true });
    backend.onUserChange((userId) => {
      if (userId !== store.getState().account?.identity.userId) void signOut();
    });
  }
  void restore();

  return {
    store,
    signOut: () => signOut(),

    /** Runs a task at sign-out, while the server still knows who is asking. */
    beforeSignOut(task: () => Promise<void>) {
      lastTasks.add(task);
      return () => void lastTasks.delete(task);
    },

    signInWithPassword: (email: string, password: string) =>
      signIn(() => backend.signInWithPassword(email, password)),

    /** Asks the `signIn` function, and signs in if it answers with a token. */
    request: async (request: z.input<typeof signInRequestSchema>) => {
      const result = (await connection.call("signIn", request)) as SignInResult | CallFailure;
      const token = result.ok && result.token;
      return token ? signIn(() => backend.signInWithToken(token)) : result;
    },
  };
}
