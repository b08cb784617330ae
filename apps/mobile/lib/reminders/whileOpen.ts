import { MINUTE } from "@banquette/domain/time";
import type { Clock, Reminder, ReminderService, Unsubscribe } from "../services";

/** Keeps reminders on the app's own timers, where the system has no scheduler to hand them to. */
export function remindWhileOpen(
  clock: Clock,
  show: (reminder: Reminder) => void,
): Pick<ReminderService, "pendingIds" | "schedule" | "cancel"> {
  const timers = new Map<string, Unsubscribe>();

  function forget(id: string) {
    timers.get(id)?.();
    timers.delete(id);
  }

  function wait(reminder: Reminder) {
    forget(reminder.id);
    const left = reminder.at - clock.now();
    if (left <= 0) return show(reminder);
    // In short steps: a timer stands still while a laptop sleeps, and overflows at 25 days.
    const cancel = clock.after(Math.min(left, MINUTE), () => wait(reminder));
    timers.set(reminder.id, cancel);
  }

  return {
    pendingIds: () => Promise.resolve([...timers.keys()]),
    schedule: (reminder) => Promise.resolve(wait(reminder)),
    cancel: (id) => Promise.resolve(forget(id)),
  };
}
