import { useEffect, useEffectEvent } from "react";
import { useApp } from "@/hooks/useApp";
import { useStartOver } from "@/hooks/useGoBack";
import { deviceName } from "../device/identity";
import logins from "../logins.json";

/** A device named after a staff role opens signed in as that role. */
export function useDevicePreset() {
  const { session } = useApp();
  const startOver = useStartOver();
  const signIn = useEffectEvent(async () => {
    const preset = logins.staff.find(({ role }) => role === deviceName);
    if (!preset || session.store.getState().account) return;
    if ((await session.request({ type: "staff", ...preset })).ok) startOver("/staff");
  });
  useEffect(() => void signIn(), []);
}
