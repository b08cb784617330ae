import { identify, maySend, staysInScope } from "../../runner/access";
import type { Caller } from "../../runner/caller";
import { hashSecret } from "../../signIn/secrets";
import type { Reader } from "../../store/reader";

/** A commit that loses a race reads again for the same command. */
const hashes = new WeakMap<object, string>();

/** Hashing is slow by design, so a repeat, or a sender whom the runner will refuse, gets null. */
export async function hashForManager(
  reader: Reader,
  command: { id: string; password: string },
  caller: Caller,
) {
  // The runner has asked for both already, so they cost no round trip.
  const [receipt, profile] = await Promise.all([
    reader.get("receipts", command.id),
    reader.get("profiles", caller.uid),
  ]);
  const sender = identify(caller, profile);
  if (receipt || !maySend(sender, ["manager"]) || !staysInScope(sender, reader)) return null;
  const hash = hashes.get(command) ?? (await hashSecret(command.password));
  hashes.set(command, hash);
  return hash;
}
