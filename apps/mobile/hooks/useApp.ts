import { createContext, use } from "react";
import { useStore } from "zustand";
import type { App } from "@/store/app";
import type { Settings } from "@/store/settingsStore";

export const AppContext = createContext<App | null>(null);

export function useApp() {
  const app = use(AppContext);
  if (!app) throw new Error("The app is used outside its providers.");
  return app;
}

export const useAccount = () => useStore(useApp().session.store, (state) => state.account);

export const useOnline = () => useStore(useApp().connection.store, (state) => state.online);

export const useSetting = <Name extends keyof Settings>(name: Name) =>
  useStore(useApp().settings.store, (settings) => settings[name]);
