import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { isCallFailure } from "@/lib/backend";
import { haptics } from "@/lib/device/haptics";
import type { Reason } from "@/lib/i18n/en";

/** A result whose refusals all have words. One without fails the type check where it is sent. */
export type Worded = { ok: true } | { ok: false; reason: Reason };

/** The state of something that a button asks for: one at a time, with its refusal in words. */
export function useRequest<Args extends unknown[], Answer extends Worded>(
  request: (...args: Args) => Promise<Answer>,
) {
  const { t } = useTranslation();
  const [sending, setSending] = useState(false);
  const [reason, setReason] = useState<Reason | null>(null);
  // A second tap can land before the first has redrawn the button.
  const inFlight = useRef(false);

  /** Resolves to null for a tap that came while the last was still under way. */
  async function send(...args: Args): Promise<Answer | null> {
    if (inFlight.current) return null;
    inFlight.current = true;
    setSending(true);
    setReason(null);
    const answer = await request(...args).finally(() => {
      inFlight.current = false;
      setSending(false);
    });
    const result: Worded = answer;
    if (!result.ok) {
      haptics.bad();
      setReason(result.reason);
    }
    return answer;
  }

  return {
    send,
    sending,
    reason,
    error: reason && t(`refusal.${reason}`),
    /** The server's answer never came, so the button should offer to try again. */
    unanswered: isCallFailure({ ok: false, reason }),
    clearError: () => setReason(null),
  };
}
