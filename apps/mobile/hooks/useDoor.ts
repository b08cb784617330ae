import { isWellFormedEntryCode, normalizeEntryCode } from "@banquette/domain/booking/entryCode";
import type { Booking } from "@banquette/domain/model/booking";
import { delay } from "es-toolkit/promise/delay";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { haptics } from "@/lib/device/haptics";
import { DOUBLE_TAP } from "@/lib/doubleTap";
import {
  toneOf,
  verdictAfter,
  verdictOn,
  type NewVerdict,
  type ScanOutcome,
  type Verdict,
} from "@/lib/verdict";
import { useStaff, useWorkingNight } from "./useStaff";

/** The door's actions, and its latest verdict. */
export function useDoor() {
  const { outbox } = useStaff();
  const { act, store, shift } = useWorkingNight();
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const busy = useRef(false);
  const lastTap = useRef({ key: "", at: 0 });

  function show(next: NewVerdict) {
    haptics[toneOf(next)]();
    if (toneOf(next) === "bad") haptics.buzz();
    setVerdict((last) => verdictAfter(last, next));
  }

  /** One action at a time, so that a double tap does not admit two people. */
  async function alone(action: () => Promise<void>) {
    if (busy.current) return;
    busy.current = true;
    await action().finally(() => {
      busy.current = false;
    });
  }

  async function admit(typed: string, { people = 1, byButton = false } = {}) {
    if (!isWellFormedEntryCode(typed)) return show({ kind: "unknown_code" });
    const code = normalizeEntryCode(typed);
    const bookingId = store.getState().bookings.find(({ entryCode }) => entryCode === code)?.id;
    const scans = await Promise.all(
      Array.from({ length: people }, () =>
        act("scanEntry", { eventId: shift.eventId, code, bookingId }),
      ),
    );

    const admitted = scans.filter(({ result }) => result.ok);
    const shown = admitted.length > 0 ? admitted : scans;
    const last = shown.at(-1);
    if (!last) return;
    show({ ...verdictOn(last), ids: shown.map(({ id }) => id), byButton });
  }

  // A slow server may still answer before the door has decided, and it knows better.
  const takeLateAnswer = useEffectEvent(() => {
    const [id] = verdict?.kind === "undecided" && !busy.current ? verdict.ids : [];
    const { entries } = outbox.store.getState();
    const reply = entries.find(
      ({ command, answeredBy }) => command.id === id && !answeredBy,
    )?.reply;
    if (!id || !reply) return;
    void alone(async () => {
      await outbox.acknowledge(id);
      show({ ...verdictOn({ result: reply as ScanOutcome["result"], sync: "done" }), ids: [id] });
      // A thumb on its way to "Let in" must not land on "All in".
      await delay(DOUBLE_TAP.within);
    });
  });
  useEffect(() => {
    takeLateAnswer();
    return outbox.store.subscribe(() => takeLateAnswer());
  }, [outbox, verdict]);

  async function withdraw({ ids }: Verdict, booking?: Booking) {
    const place = { eventId: shift.eventId, tableLabel: booking?.tableLabel ?? null };
    const saved = await Promise.all(ids.map((id) => outbox.withdraw({ id, ...place })));
    if (saved.includes(false)) show({ kind: "not_saved" });
    return !saved.includes(false);
  }

  return {
    verdict,
    /** Whether the next pass must wait. */
    isOccupied: () => busy.current || verdict?.kind === "undecided",
    scan: (code: string) => alone(() => admit(code)),

    async admit(code: string, people = 1) {
      const [last, tap] = [lastTap.current, { key: `${code}/${people}`, at: performance.now() }];
      // Offline an answer is instant, so a double tap's second half would be a second person.
      if (last.key === tap.key && tap.at - last.at < DOUBLE_TAP.within) return;
      lastTap.current = tap;
      await alone(() => admit(code, { people, byButton: true }));
    },

    letIn: ({ ids }: Verdict) =>
      alone(async () => {
        await Promise.all(ids.map(outbox.confirm));
        show({ kind: "valid", offline: true, ids });
      }),

    takeBack: (taken: Verdict, booking?: Booking) =>
      alone(async () => {
        const { kind, party, earlier } = taken;
        if (await withdraw(taken, booking))
          show({ kind: kind === "valid" ? "undone" : "turned_away", party, earlier });
      }),

    /** If the scan counted them as a new arrival, that place is given back. */
    reenter: (scanned: Verdict, booking: Booking) =>
      alone(async () => {
        if (scanned.kind === "valid" && !(await withdraw(scanned, booking))) return;
        const { id, result, sync } = await act("recordReentry", { bookingId: booking.id });
        show({
          kind: result.ok ? "reentry" : result.reason,
          offline: sync !== "done",
          ids: [id],
          party: scanned.party,
        });
      }),
  };
}

export type Door = ReturnType<typeof useDoor>;
