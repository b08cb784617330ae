import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from "@notifee/react-native";
import { escape } from "es-toolkit/string/escape";
import { Platform } from "react-native";
import type { ReminderService } from "../services";

/** The drawable that app.json's `expo-asset` plugin links. */
const SMALL_ICON = "reminder_icon";

const allows = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** On Android, Notifee reads a notification's text as HTML. */
const asText = (text: string) => (Platform.OS === "android" ? escape(text) : text);

/** Called as the app loads, because a tap on a reminder may be what launched it. */
export function createReminders(): ReminderService {
  let open: ((bookingId: string) => void) | undefined;
  let unopened: string | undefined;

  function deliver(bookingId: string | undefined) {
    if (!bookingId) return;
    unopened = open ? undefined : bookingId;
    open?.(bookingId);
  }
  function onEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) deliver(detail.notification?.id);
  }
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(onEvent(event)));
  // iOS reports a launching tap as an event.
  if (Platform.OS === "android") {
    void notifee.getInitialNotification().then((initial) => deliver(initial?.notification.id));
  }

  return {
    isAllowed: () => notifee.getNotificationSettings().then(allows),
    askPermission: () => notifee.requestPermission().then(allows),
    pendingIds: () => notifee.getTriggerNotificationIds(),
    cancel: (id) => notifee.cancelNotification(id),

    async schedule({ id, at, title, body, kind }) {
      const channel = { id: "reminders", name: kind, sound: "default" };
      await notifee.createChannel({ ...channel, importance: AndroidImportance.HIGH });
      await notifee.createTriggerNotification(
        {
          id,
          title: asText(title),
          body: asText(body),
          android: { channelId: channel.id, smallIcon: SMALL_ICON, pressAction: { id: "default" } },
          ios: { sound: "default" },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: at,
          // Android 14 drops an exact alarm unless the user has allowed those in the settings.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    },

    onOpen(listener) {
      open = listener;
      deliver(unopened);
      return () => (open = undefined);
    },
  };
}
