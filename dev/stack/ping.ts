import { PING } from "@banquette/domain/backend";
import { SECOND } from "@banquette/domain/time";
import { LOOPBACK, PORTS, PROJECT_ID } from "../addresses";
import { functionUrl } from "./emulated";

export const ping = (name: string) =>
  fetch(functionUrl(name), {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ data: PING }),
  });

/** The emulator has one queue for every function, so a burst of triggers holds up all calls. */
export async function untilFunctionsKeepUp() {
  let askedAt: number;
  do {
    askedAt = Date.now();
    await ping("signIn");
  } while (Date.now() - askedAt > SECOND);
}

/** Firestore's emulator can lose a browser's channel when its first ones open together. */
export const openFirstChannel = () =>
  fetch(
    `http://${LOOPBACK}:${PORTS.firestore}/google.firestore.v1.Firestore/Listen/channel` +
      `?VER=8&RID=1&CVER=22&database=projects/${PROJECT_ID}/databases/(default)`,
    { method: "POST", body: new URLSearchParams({ count: "0" }) },
  );
