import { aBooking, aStaffMember, DOORS_OPEN } from "@banquette/domain/test/builders";
import { screen } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";
import { notificationAsync } from "expo-haptics";
import { Linking } from "react-native";
import { launch, settle, tap } from "@/test/launch";

jest.mock("expo-camera", () => ({
  ...jest.requireActual("expo-camera"),
  CameraView: jest.fn(() => null),
  useCameraPermissions: jest.fn(),
}));

const camera = () => CameraView.mock.lastCall[0];

function openScanner(status) {
  useCameraPermissions.mockReturnValue([
    { status, granted: status === "granted" },
    jest.fn(),
    jest.fn(),
  ]);
  return launch("/staff/scanner", { user: aStaffMember("door"), now: DOORS_OPEN });
}

test("with the camera denied, it offers the settings and a field for the code", async () => {
  await openScanner("denied");

  await tap("Open settings");

  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.getByLabelText("Entry code")).toBeOnTheScreen();
  expect(CameraView).not.toHaveBeenCalled();
});

test("the torch turns on and off", async () => {
  await openScanner("granted");

  await tap("Turn the torch on");
  expect(camera().enableTorch).toBe(true);

  await tap("Turn the torch off");
  expect(camera().enableTorch).toBe(false);
});

test.each([
  ["Valid 1/2", aBooking().entryCode, "success"],
  ["Not on this phone’s list", "0".repeat(22), "warning"],
  ["Not a pass for this venue", "a menu's QR code", "error"],
])("the verdict “%s” can be felt", async (verdict, data, feedback) => {
  const { backend } = await openScanner("granted");
  backend.call.mockResolvedValue({ ok: false, reason: "unreachable" });

  await settle(() => camera().onBarcodeScanned({ data }));

  expect(await screen.findByText(verdict)).toBeOnTheScreen();
  expect(notificationAsync.mock.calls).toEqual([[feedback]]);
});
