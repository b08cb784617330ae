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

/** Everything outside the app, handed in by an entry point. */
export interface Services {
  backend: Backend;
  storage: KeyValueStorage;
  clock: Clock;
  connectivity: Connectivity;
  media: MediaStore;
  newId: () => string;
  /** Drawn above every screen. */
  Overlay?: ComponentType;
}
