import { PING } from "@banquette/domain/backend";
import { SECOND } from "@banquette/domain/time";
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
