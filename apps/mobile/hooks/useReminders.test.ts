import { aBooking, anEvent, DOORS_OPEN } from "@banquette/domain/test/builders";
import { HOUR, MINUTE } from "@banquette/domain/time";
import { AlarmType } from "@notifee/react-native";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launch, settle } from "@/test/launch";
import { notifications } from "@/test/notifications";
import config from "../app.json";

const HINT = /Notifications are off/;
const pendingTimes = () =>
  notifications.pending().map(({ trigger }) => new Date(trigger.timestamp).toISOString());

test("acceptance 11: four hours before the start, an hour's wait brings a reminder that opens the pass", async () => {
  const { setAppState } = await launch("/profile", { now: DOORS_OPEN - 4 * HOUR });
  jest.setSystemTime(Date.now() + 59 * MINUTE);
  expect(notifications.shown()).toEqual([]);

  jest.setSystemTime(Date.now() + MINUTE);
  await setAppState("active");

  expect(notifications.shown()).toMatchObject([
    {
      title: "Nuit Blanche at Le Test",
      body: "Doors open at 23:30. Tap for your pass to table T1.",
    },
  ]);
  await settle(() => notifications.tap(notifications.shown()[0]));
  expect(screen.getByRole("heading", { name: "Your pass" })).toBeOnTheScreen();
});

test("a Paris event at 23:30 on 12 June is recalled at 18:30Z, by an alarm that needs no permission", async () => {
  await launch("/profile");

  expect(pendingTimes()).toEqual(["2027-06-12T18:30:00.000Z"]);
  expect(notifications.pending()[0].trigger.alarmManager).toEqual({
    type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  });
});

test("a booking made an hour before the start gets no reminder, and no question about one", async () => {
  await launch("/booking/booking/confirmed", { now: DOORS_OPEN - HOUR });

  expect(screen.getByRole("heading", { name: "Booking confirmed" })).toBeOnTheScreen();
  expect([...notifications.pending(), ...notifications.shown()]).toEqual([]);
  expect(notifications.native.requestPermission).not.toHaveBeenCalled();
});

test("a booking made on another phone is recalled on this one", async () => {
  const { backend } = await launch("/profile", { documents: { bookings: [] } });
  expect(pendingTimes()).toEqual([]);

  await settle(() => backend.change({ bookings: [aBooking()] }));

  expect(pendingTimes()).toHaveLength(1);
});

test.each([
  ["the booking is cancelled", { bookings: [aBooking({ status: "cancelled" })] }, []],
  ["the event is cancelled", { events: [anEvent({ status: "cancelled" })] }, []],
  [
    "the event is put back",
    { events: [anEvent({ startsAt: DOORS_OPEN + HOUR })] },
    ["2027-06-12T19:30:00.000Z"],
  ],
  [
    "the event is brought too close",
    { events: [anEvent({ startsAt: DOORS_OPEN - 2 * HOUR })] },
    [],
  ],
  ["the event cannot be read", { events: [] }, ["2027-06-12T18:30:00.000Z"]],
])("the reminder comes out right when %s", async (_, change, expected) => {
  const { backend } = await launch("/profile");

  await settle(() => backend.change(change));

  expect(pendingTimes()).toEqual(expected);
});

test("signing out removes the reminders, and closing the app does not", async () => {
  await launch("/profile");
  await settle(screen.unmount);
  expect(pendingTimes()).toHaveLength(1);

  const { app } = await launch("/profile");
  await settle(app.session.signOut);

  expect(pendingTimes()).toEqual([]);
  expect(app.settings.store.getState().reminderScheduled).toEqual({});
});

test("a refusal gives one hint, and allowing notifications later sets the reminder", async () => {
  notifications.accepts = false;
  await launch("/booking/booking/confirmed");
  expect(screen.getByRole("heading", { name: "Booking confirmed" })).toBeOnTheScreen();
  expect(screen.getByText(HINT)).toBeOnTheScreen();
  screen.unmount();

  const { setAppState } = await launch("/booking/booking/confirmed");
  expect(screen.queryByText(HINT)).toBeNull();
  expect(notifications.native.requestPermission).toHaveBeenCalledTimes(1);

  notifications.allowed = true;
  await setAppState("active");
  expect(pendingTimes()).toHaveLength(1);
});

test("an event's title stays text where notifications are read as HTML", async () => {
  await launch("/profile", { documents: { events: [anEvent({ title: "R&B <3" })] } });

  expect(notifications.pending()[0].notification.title).toBe(
    Platform.OS === "android" ? "R&amp;B &lt;3 at Le Test" : "R&B <3 at Le Test",
  );
});

if (Platform.OS === "android") {
  test("the status bar's icon is one that the build links", async () => {
    await launch("/profile");

    const { smallIcon } = notifications.pending()[0].notification.android;
    const [, { assets }] = config.expo.plugins.find(([name]) => name === "expo-asset");
    expect(assets).toContain(`./assets/${smallIcon}.png`);
  });
}

test("a tap that launches the app opens the pass", async () => {
  notifications.launchedBy = { id: "booking" };
  const launching = launch("/profile");
  if (Platform.OS === "ios") notifications.tap(notifications.launchedBy);
  await launching;

  expect(await screen.findByRole("heading", { name: "Your pass" })).toBeOnTheScreen();
});
