import { aBooking, DOORS_OPEN } from "@banquette/domain/test/builders";
import { DAY } from "@banquette/domain/time";
import { screen } from "@testing-library/react-native";
import { restoreSystemBrightnessAsync, setBrightnessAsync } from "expo-brightness";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { launch, settle, tap } from "@/test/launch";

const swipe = (direction, translationY) =>
  settle(() =>
    fireGestureHandler(getByGestureTestId(`swipe-${direction}`), [
      { translationY: 0 },
      { translationY },
    ]),
  );

function expectBrightAndAwake() {
  expect(screen.getByText("Table T1")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: "Entry QR code" })).toBeOnTheScreen();
  expect(setBrightnessAsync).toHaveBeenLastCalledWith(1);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(deactivateKeepAwake.mock.calls.length + 1);
}

function expectUsualBrightness() {
  if (Platform.OS === "ios") expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.3);
  else expect(restoreSystemBrightnessAsync).toHaveBeenCalled();
}

const expectFreeToSleep = () =>
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);

test("acceptance 4: a swipe up shows the code full screen, bright and awake, until it is closed", async () => {
  await launch("/booking/booking");
  await swipe("up", -10);
  expect(setBrightnessAsync).not.toHaveBeenCalled();

  await swipe("up", -120);
  expectBrightAndAwake();

  await swipe("down", 120);
  expectUsualBrightness();
  expectFreeToSleep();
});

test("a tap opens it too, and leaving the app gives the screen back until the guest returns", async () => {
  const { setAppState } = await launch("/booking/booking");
  await tap("Show the code full screen");
  expectBrightAndAwake();

  await setAppState("inactive");
  expectUsualBrightness();
  await setAppState("background");
  expectFreeToSleep();

  await setAppState("active");
  expectBrightAndAwake();
});

test("on the night the code is one tap from launch, and counts the party in", async () => {
  const { backend } = await launch("/");
  await tap(/Tonight’s pass/);
  expectBrightAndAwake();

  const bookings = [aBooking({ status: "checked_in", partySize: 8, entriesCount: 5 })];
  await settle(() => backend.change({ bookings }));

  expect(screen.getByText("5 of 8 arrived")).toBeOnTheScreen();
});

test("the day before, Events shows no pass", async () => {
  await launch("/", { now: DOORS_OPEN - DAY });

  expect(screen.getByRole("heading", { name: "Events" })).toBeOnTheScreen();
  expect(screen.queryByText("Tonight’s pass")).toBeNull();
});

test("a booking cancelled while its code is up says so instead", async () => {
  const { backend } = await launch("/booking/booking/code");

  await settle(() => backend.change({ bookings: [aBooking({ status: "cancelled" })] }));

  expect(screen.getByText(/its code no longer works/)).toBeOnTheScreen();
  expectUsualBrightness();
});
