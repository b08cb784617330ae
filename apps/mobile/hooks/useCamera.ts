import { PermissionStatus, useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";
import { prepareQrDecoder } from "@/lib/device/qrDecoder";
import { useIsInView } from "./useIsInView";

export type CameraState = "paused" | "ready" | "unasked" | "denied" | "unavailable";

/** Whether the scanner may show its camera. Only one screen can, so only while it is in view. */
export function useCamera() {
  const inView = useIsInView();
  const [permission, requestPermission, checkPermission] = useCameraPermissions({ get: false });
  const [broken, setBroken] = useState(false);
  const fail = () => setBroken(true);

  // Checked again on coming back, which is often from the system's settings.
  useEffect(() => {
    if (inView)
      prepareQrDecoder()
        .then(checkPermission)
        .catch(() => setBroken(true));
  }, [inView, checkPermission]);

  function state(): CameraState {
    if (broken) return "unavailable";
    if (!inView || !permission) return "paused";
    if (permission.granted) return "ready";
    return permission.status === PermissionStatus.UNDETERMINED ? "unasked" : "denied";
  }

  return {
    state: state(),
    fail,
    ask() {
      setBroken(false);
      requestPermission().catch(fail);
    },
  };
}
