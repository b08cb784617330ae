import { DeviceEventEmitter } from "react-native";

const PRESS = 1;
const triggers = new Map();
const isDue = ({ trigger }) => trigger.timestamp <= Date.now();
const settings = async () => ({ authorizationStatus: Number(notifications.allowed) });

/** The phone's notification centre, behind Notifee's native module. */
export const notifications = {
  allowed: false,
  /** What the user will answer when asked. */
  accepts: true,
  launchedBy: null,
  pending: () => [...triggers.values()].filter((entry) => !isDue(entry)),
  shown: () => [...triggers.values()].filter(isDue).map(({ notification }) => notification),

  tap(notification) {
    DeviceEventEmitter.emit("app.notifee.notification-event", {
      type: PRESS,
      detail: { notification },
    });
  },

  reset() {
    triggers.clear();
    Object.assign(notifications, { allowed: false, accepts: true, launchedBy: null });
  },

  native: {
    addListener() {},
    removeListeners() {},
    getNotificationSettings: settings,
    requestPermission: jest.fn(() => {
      notifications.allowed = notifications.accepts;
      return settings();
    }),
    getInitialNotification: async () =>
      notifications.launchedBy && { notification: notifications.launchedBy },
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: async (notification, trigger) =>
      triggers.set(notification.id, { notification, trigger }),
    getTriggerNotificationIds: async () =>
      notifications.pending().map(({ notification }) => notification.id),
    cancelNotification: async (id) => triggers.delete(id),
    cancelAllNotificationsWithIds: async ([id]) => triggers.delete(id),
  },
};
