import { attempt } from "es-toolkit/util/attempt";
import { systemClock } from "../clock";
import { remindWhileOpen } from "../reminders/whileOpen";
import type { Reminder, ReminderService } from "../services";

export function createReminders(): ReminderService {
  const supported = "Notification" in window;
  let open: ((bookingId: string) => void) | undefined;

  function show({ id, title, body }: Reminder) {
    // Phones' browsers throw here: they only notify through a service worker.
    const [, notification] = attempt(() => new Notification(title, { body, tag: id }));
    notification?.addEventListener("click", () => {
      window.focus();
      notification.close();
      open?.(id);
    });
  }

  return {
    ...remindWhileOpen(systemClock, show),
    isAllowed: () => Promise.resolve(supported && Notification.permission === "granted"),
    askPermission: async () => supported && (await Notification.requestPermission()) === "granted",
    onOpen(listener) {
      open = listener;
      return () => (open = undefined);
    },
  };
}
