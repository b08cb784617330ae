// Stand-ins for the native halves of libraries. Notifee's own JavaScript runs, with its checks.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { NativeModules } from "react-native";
import { notifications } from "./notifications";

NativeModules.NotifeeApiModule = notifications.native;

jest.mock("react-native-wallet-manager", () => ({
  canAddPasses: jest.fn(async () => true),
  addPassFromUrl: jest.fn(async () => true),
}));
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("expo-brightness", () => ({
  getBrightnessAsync: jest.fn(async () => 0.3),
  setBrightnessAsync: jest.fn(async () => {}),
  restoreSystemBrightnessAsync: jest.fn(async () => {}),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  notifications.reset();
});
