import { existsSync, readdirSync, readFileSync } from "node:fs";
import { FUNCTIONS_REGION } from "@banquette/domain/backend";
import { once } from "es-toolkit";
import { onRequest } from "firebase-functions/https";
import { defineSecret } from "firebase-functions/params";
import { dependencies } from "../runtime";
import { issuePass, type WalletSettings } from "../wallet/issuePass";

/** The build copies `functions/wallet` beside the bundle. */
const inFolder = (name: string) => new URL(`wallet/${name}`, import.meta.url);
const CERTIFICATES = inFolder("certificates.pem");

// A deploy demands every secret that is declared, and reads the declarations before any `.env`.
// So it is a file that turns Wallet on.
const key = existsSync(CERTIFICATES) ? defineSecret("WALLET_KEY") : null;

const settings = once((): WalletSettings | null => {
  if (!key) return null;
  const images = readdirSync(inFolder(".")).filter((name) => name.endsWith(".png"));
  return {
    key: key.value(),
    certificates: readFileSync(CERTIFICATES, "utf8"),
    images: Object.fromEntries(images.map((name) => [name, readFileSync(inFolder(name))])),
  };
});

/** With `?bookingId=`, that booking's pass. Without, whether passes are offered at all. */
export const walletPass = onRequest(
  { region: FUNCTIONS_REGION, memory: "512MiB", secrets: key ? [key] : [] },
  async (request, response) => {
    const { bookingId } = request.query;
    response.set("Cache-Control", "no-store");
    if (bookingId === undefined) return void response.json({ offered: key !== null });

    const idToken = request.get("Authorization")?.replace(/^Bearer /, "") ?? "";
    const issued = await issuePass(dependencies, settings(), { idToken, bookingId });
    if (issued.ok) response.type("application/vnd.apple.pkpass").send(issued.file);
    else response.status(issued.status).json({ ok: false, reason: issued.reason });
  },
);
