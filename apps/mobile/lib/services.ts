import type { Refusal } from "@banquette/domain/commands/decision";
import type { ComponentType } from "react";
import type { Backend } from "./backend";

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Clock {
  now(): number;
  after(milliseconds: number, run: () => void): Unsubscribe;
}

export interface Connectivity {
  /** Whether there is a network at all. It says nothing of reaching the server. */
  onLinkChange(listener: (linked: boolean) => void): Unsubscribe;
  onForegroundChange(listener: (foreground: boolean) => void): Unsubscribe;
}

export interface MediaStore {
  urlFor(key: string): string;
}

export interface PushMessage {
  title: string;
  body: string;
}

export interface PushService {
  /** This device's token, or null where it cannot receive pushes. */
  register(): Promise<string | null>;
  onReceive(listener: (message: PushMessage) => void): Unsubscribe;
}

export interface Reminder extends PushMessage {
  /** Its booking's id. */
  id: string;
  at: number;
  /** What the system's settings call notifications of this kind. */
  kind: string;
}

export interface ReminderService {
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  pendingIds(): Promise<string[]>;
  /** Replaces any with the same id. Its time must be in the future. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also reports a tap that came before there was a listener. */
  onOpen(listener: (id: string) => void): Unsubscribe;
}

/** Where Wallet passes are signed. */
export interface PassServer {
  url: string;
  idToken(): Promise<string>;
}

export type WalletOutcome =
  { ok: true; pass: "added" | "held" | "declined" } | Refusal<"unreachable" | "wallet_unavailable">;

export interface WalletService {
  /** Whether this device takes passes, and the server has a certificate to sign them. */
  isOffered(): Promise<boolean>;
  /** Opens the system's sheet, and resolves once it has closed. */
  add(bookingId: string): Promise<WalletOutcome>;
}

/** Everything outside the app, handed in by an entry point. */
export interface Services {
  backend: Backend;
  storage: KeyValueStorage;
  clock: Clock;
  connectivity: Connectivity;
  media: MediaStore;
  push: PushService;
  reminders: ReminderService;
  wallet: WalletService | null;
  newId: () => string;
  /** Drawn above every screen. */
  Overlay?: ComponentType;
}
