import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { launch, settle } from "@/test/launch";

const push = { register: async () => "token", onReceive: jest.fn(() => () => {}) };

test("a token is kept in the settings, and under its owner until they sign out", async () => {
  const { app, backend } = await launch("/profile", { push });
  const { pushToken, deviceId } = app.settings.store.getState();
  expect(pushToken).toBe("token");
  expect(backend.saveDevice.mock.calls).toEqual([
    ["guest", deviceId, { token: "token", platform: Platform.OS }],
  ]);

  await settle(app.session.signOut);

  expect(backend.removeDevice).toHaveBeenCalledWith("guest", deviceId);
});

test("signing out finishes when the server never answers", async () => {
  const { app, backend } = await launch("/profile", { push });
  backend.removeDevice.mockReturnValue(new Promise(() => {}));
  await settle(app.session.signOut);
  expect(backend.signOut).not.toHaveBeenCalled();

  await settle(() => jest.advanceTimersByTime(2_000));

  expect(backend.signOut).toHaveBeenCalled();
});

test("with no token, nothing about the device is sent", async () => {
  const { backend } = await launch("/profile");

  expect(backend.saveDevice).not.toHaveBeenCalled();
  expect(backend.removeDevice).not.toHaveBeenCalled();
});

test("a message that arrives shows in the app", async () => {
  await launch("/profile", { push });
  const [receive] = push.onReceive.mock.lastCall;

  await settle(() => receive({ title: "Le Test", body: "Doors are open" }));

  expect(screen.getByText(/Le Test\sDoors are open/)).toBeOnTheScreen();
});
