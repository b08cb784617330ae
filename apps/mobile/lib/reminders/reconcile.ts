import { union } from "es-toolkit/array/union";
import type { Services } from "../services";
import type { ReminderPlan } from "./plan";

interface Memory {
  reminderScheduled: Record<string, number>;
  remindersAsked: boolean;
  reminderHintDue: boolean;
}

interface Dependencies extends Pick<Services, "reminders" | "clock"> {
  settings: { store: { getState(): Memory }; update(change: Partial<Memory>): Promise<unknown> };
}

/** Asks once on a device, when there is first something to be reminded of. */
async function mayRemind({ reminders, settings }: Dependencies) {
  if (await reminders.isAllowed()) return true;
  if (settings.store.getState().remindersAsked) return false;
  const allowed = await reminders.askPermission();
  await settings.update({ remindersAsked: true, reminderHintDue: !allowed });
  return allowed;
}

/** Makes the device's reminders match the plan. Nothing else schedules or cancels one. */
export async function reconcileReminders(plan: ReminderPlan, dependencies: Dependencies) {
  const { reminders, clock, settings } = dependencies;
  const scheduled = { ...settings.store.getState().reminderScheduled };

  for (const id of union(await reminders.pendingIds(), Object.keys(scheduled))) {
    const wanted = plan[id];
    if (wanted === null || (wanted && wanted.at === scheduled[id])) continue;
    await reminders.cancel(id);
    delete scheduled[id];
  }

  // Scheduling again replaces, which brings a text up to date and restores an alarm that was lost.
  for (const reminder of Object.values(plan)) {
    if (!reminder || reminder.at <= clock.now() || !(await mayRemind(dependencies))) continue;
    await reminders.schedule(reminder);
    scheduled[reminder.id] = reminder.at;
  }
  await settings.update({ reminderScheduled: scheduled });
}
