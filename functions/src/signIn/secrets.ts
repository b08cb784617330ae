import { hash, randomBytes, scrypt, timingSafeEqual, type ScryptOptions } from "node:crypto";
import { promisify } from "node:util";

/** One of OWASP's equivalent settings: the one that needs 16 MB, which a small instance has. */
const COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

const derive = promisify<string, string, number, ScryptOptions, Buffer>(scrypt);

/** The cost is stored with each hash, so that it can rise without locking anyone out. */
export async function hashSecret(secret: string) {
  const salt = randomBytes(16).toString("base64url");
  const key = await derive(secret.normalize(), salt, KEY_BYTES, COST);
  return ["scrypt", COST.N, COST.r, COST.p, salt, key.toString("base64url")].join("$");
}

export async function matchesHash(secret: string, stored: string) {
  const [, N, r, p, salt = "", key = ""] = stored.split("$");
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const derived = await derive(secret.normalize(), salt, KEY_BYTES, cost);
  return timingSafeEqual(derived, Buffer.from(key, "base64url"));
}

/** Turns any text, an address included, into a document id. */
export const digest = (text: string) => hash("sha256", text);
