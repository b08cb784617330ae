import { useEffect } from "react";
import { Platform } from "react-native";
import type { App } from "@/store/app";
import { useAccount, useApp } from "./useApp";

async function registerDevice({ services, settings, session }: App, userId: string) {
  const pushToken = await services.push.register();
  const deviceId = settings.store.getState().deviceId ?? (pushToken && services.newId());
  await settings.update({ pushToken, deviceId });
  if (!deviceId || session.store.getState().account?.identity.userId !== userId) return;
  await (pushToken
    ? services.backend.saveDevice(userId, deviceId, { token: pushToken, platform: Platform.OS })
    : services.backend.removeDevice(userId, deviceId));
}

/** Files this device's push token under its owner until they sign out, and shows what arrives. */
export function usePush() {
  const app = useApp();
  const userId = useAccount()?.identity.userId;

  useEffect(() => {
    if (!userId) return;
    // Notices also come in the app and by email, and the next launch registers again.
    registerDevice(app, userId).catch(() => {});
    return app.session.beforeSignOut(async () => {
      const { deviceId } = app.settings.store.getState();
      if (deviceId) await app.services.backend.removeDevice(userId, deviceId);
    });
  }, [app, userId]);

  useEffect(
    () =>
      app.services.push.onReceive(({ title, body }) => app.toast.show("info", `${title}\n${body}`)),
    [app],
  );
}
