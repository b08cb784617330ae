import { remove, save } from "@banquette/domain/commands/decision";
import { HOUR, MINUTE } from "@banquette/domain/time";
import type { Dependencies } from "../dependencies";
import { commit } from "../store/commit";
import { digest } from "./secrets";

const THROTTLES = {
  // Short, since a stranger can trip it and the door has a queue.
  passwordsPerLogin: { attempts: 10, period: 5 * MINUTE },
  codesPerAddress: { attempts: 5, period: HOUR },
  // Loose, since a whole club shares its Wi-Fi's address.
  codesPerNetwork: { attempts: 1_000, period: HOUR },
};
type Throttle = keyof typeof THROTTLES;

const idOf = (throttle: Throttle, subject: string) => digest(`${throttle}:${subject}`);

/** Counts an attempt before it is made, so that parallel ones cannot slip under the limit. */
export function takeAttempt({ db, now }: Dependencies, throttle: Throttle, subject: string) {
  const id = idOf(throttle, subject);
  const { attempts: limit, period } = THROTTLES[throttle];
  return commit(db, async (reader) => {
    const stored = await reader.get("throttles", id);
    const counted =
      stored && stored.expiresAt > now() ? stored : { id, attempts: 0, expiresAt: now() + period };
    if (counted.attempts >= limit) return { result: false, writes: [] };
    return {
      result: true,
      writes: [save("throttles", { ...counted, attempts: counted.attempts + 1 })],
    };
  });
}

export const forgetAttempts = (throttle: Throttle, subject: string) =>
  remove("throttles", idOf(throttle, subject));
