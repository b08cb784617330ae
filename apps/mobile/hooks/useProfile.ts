import { SECOND } from "@banquette/domain/time";
import type { CallFailure, ProfileEdit } from "@/lib/backend";
import { UNREACHABLE } from "@/lib/connection";
import { ownProfile } from "@/lib/firebase/queries/account";
import { orAfter } from "@/lib/waiting";
import { useAccount, useApp } from "./useApp";
import { useLiveDoc } from "./useLive";
import { useRequest } from "./useRequest";

/** Offline, Firestore holds a write without ever answering. */
const SAVE_TIMEOUT = 10 * SECOND;

export function useProfile() {
  const account = useAccount();
  return useLiveDoc(account && ownProfile(account.identity.userId));
}

export function useProfileEdit() {
  const { services, connection } = useApp();
  const account = useAccount();

  return useRequest(async (edit: ProfileEdit): Promise<{ ok: true } | CallFailure> => {
    if (!account) return { ok: false, reason: "unauthenticated" };
    if (!connection.isOnline()) return UNREACHABLE;
    const saving = services.backend.editProfile(account.identity.userId, edit).then(
      () => ({ ok: true }) as const,
      (): CallFailure => ({ ok: false, reason: "server_failure" }),
    );
    return orAfter(services.clock, SAVE_TIMEOUT, saving, UNREACHABLE);
  });
}
