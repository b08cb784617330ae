import type { Refusal } from "@banquette/domain/commands/decision";
import type { CollectionName, Documents } from "@banquette/domain/model/collections";
import type { Profile } from "@banquette/domain/model/profile";
import type { Reply } from "@banquette/domain/model/receipt";
import { z } from "zod";
import type { LiveQuery } from "./live/query";

export const identitySchema = z.object({
  userId: z.string(),
  email: z.string().nullable(),
  staff: z.object({ venueId: z.string(), epoch: z.int() }).nullable(),
});
export type Identity = z.infer<typeof identitySchema>;

const CALL_FAILURES = ["unreachable", "unauthenticated", "server_failure"] as const;

/** Not a refusal: the request may or may not have been carried out, so it is sent again. */
export type CallFailure = Refusal<(typeof CALL_FAILURES)[number]>;

export const isCallFailure = (reply: { ok: boolean; reason?: unknown }): reply is CallFailure =>
  !reply.ok && CALL_FAILURES.some((failure) => failure === reply.reason);

export type Callable = "command" | "signIn" | "exportData";

export type SignedIn =
  | { ok: true; identity: Identity }
  | Refusal<"wrong_credentials" | "too_many_attempts">
  | CallFailure;

export type ProfileEdit = Partial<Pick<Profile, "displayName" | "phone" | "language">>;

export interface QueryObserver<Doc> {
  /** Only ever the server's word. */
  onDocs(docs: Doc[]): void;
  /** The listener lost the server, and will find it again by itself. */
  onInterrupted(): void;
  /** The listener is dead. */
  onError(cause: "denied" | "failed"): void;
}

/** The only writes that are not commands. Offline, they wait without answering. */
export interface OwnDocuments {
  editProfile(userId: string, edit: ProfileEdit): Promise<void>;
  saveDevice(
    userId: string,
    deviceId: string,
    device: { token: string; platform: string },
  ): Promise<void>;
  removeDevice(userId: string, deviceId: string): Promise<void>;
  recordUsage(userId: string, events: string[], expiresAt: number): Promise<void>;
  markNoticeRead(noticeId: string): Promise<void>;
}

export interface Backend extends OwnDocuments {
  call(name: Callable, payload: object, signal: AbortSignal): Promise<Reply | CallFailure>;
  listen<Name extends CollectionName>(
    query: LiveQuery<Name>,
    observer: QueryObserver<Documents[Name]>,
  ): () => void;
  /** Drops and reopens the listeners' connection, rather than waiting for it to notice. */
  reconnect(): Promise<void>;
  signInWithPassword(email: string, password: string): Promise<SignedIn>;
  signInWithToken(token: string): Promise<SignedIn>;
  signOut(): Promise<void>;
  onUserChange(listener: (userId: string | null) => void): () => void;
}
