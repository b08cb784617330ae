import { DAY, MINUTE } from "@banquette/domain/time";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { systemClock } from "@/lib/clock";
import { recordingCommands } from "@/lib/usage/recordingCommands";
import { createUsage } from "@/lib/usage/usage";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function signedIn() {
  const [recordUsage, onForegroundChange] = [vi.fn(async () => {}), vi.fn()];
  const usage = createUsage({
    backend: { recordUsage },
    clock: systemClock,
    connectivity: { onForegroundChange },
  });
  usage.recordFor("zoe");
  return {
    usage,
    recordUsage,
    leaveApp: () => onForegroundChange.mock.calls[0][0](false),
    sent: () => recordUsage.mock.calls.map(([userId, events]) => [userId, ...events]),
  };
}

test("a minute's events go as one batch, which expires in 90 days", () => {
  const { usage, recordUsage } = signedIn();
  usage.record("screen", "/booking/:id");
  usage.record("action", "callWaiter");
  expect(recordUsage).not.toHaveBeenCalled();
  vi.advanceTimersByTime(MINUTE);
  expect(recordUsage.mock.calls).toEqual([
    ["zoe", ["screen:/booking/:id", "action:callWaiter"], Date.now() + 90 * DAY],
  ]);
});

test("a full batch goes at once, and the rest on leaving the app", () => {
  const { usage, recordUsage, leaveApp } = signedIn();
  for (let scan = 0; scan < 130; scan++) usage.record("action", "scanEntry");
  leaveApp();
  vi.runAllTimers();
  expect(recordUsage.mock.calls.map(([, events]) => events.length)).toEqual([100, 30]);
});

test("nothing is sent once switched off, and nothing passes to the next user", () => {
  const { usage, sent } = signedIn();
  usage.record("screen", "/privacy");
  usage.recordFor(null);
  usage.record("screen", "/profile");
  usage.recordFor("sam");
  usage.record("screen", "/bookings");
  vi.runAllTimers();
  expect(sent()).toEqual([["sam", "screen:/bookings"]]);
});

test("only the names of accepted commands are recorded, and never free text or an id", async () => {
  const { usage, sent } = signedIn();
  const { call } = recordingCommands({ call: async (_, { ok }) => ({ ok }) }, usage);
  await call("command", { type: "bookTable", request: "cake", ok: true });
  await call("command", { type: "cancelBooking", ok: false });
  await call("signIn", { type: "requestCode", ok: true });
  usage.record("screen", "/booking/4f1c");
  usage.record("action", "cake at one");
  vi.runAllTimers();
  expect(sent()).toEqual([["zoe", "action:bookTable"]]);
});
