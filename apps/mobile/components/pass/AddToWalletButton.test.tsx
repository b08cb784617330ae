import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import WalletManager from "react-native-wallet-manager";
import { launch, PASS_URL, tap } from "@/test/launch";

const ADD = "Add to Apple Wallet";

function openPass({ offered }) {
  jest.spyOn(globalThis, "fetch").mockResolvedValue({ json: async () => ({ offered }) });
  return launch("/booking/booking");
}

if (Platform.OS === "ios") {
  test("acceptance 5: one tap hands the booking's pass to the system's sheet", async () => {
    await openPass({ offered: true });

    await tap(ADD);

    expect(WalletManager.addPassFromUrl).toHaveBeenCalledWith(`${PASS_URL}?bookingId=booking`, {
      Authorization: "Bearer id-token",
    });
    expect(screen.getByText("Added to Apple Wallet")).toBeOnTheScreen();
  });

  test("the button is not offered when the server has no certificate", async () => {
    await openPass({ offered: false });

    expect(screen.getByText("Share pass")).toBeOnTheScreen();
    expect(screen.queryByText(ADD)).toBeNull();
  });

  test.each([
    ["HTTP_ERROR", /The QR code in the app still gets you in/],
    ["NETWORK_ERROR", /No answer from the server/],
    ["PASS_ALREADY_EXISTS", /already in Apple Wallet/],
  ])("%s is put in words, and the code stays on screen", async (code, words) => {
    WalletManager.addPassFromUrl.mockRejectedValueOnce(Object.assign(new Error(), { code }));
    await openPass({ offered: true });

    await tap(ADD);

    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(screen.getByRole("img", { name: "Entry QR code" })).toBeOnTheScreen();
  });

  test("closing the sheet without adding is not an error", async () => {
    WalletManager.addPassFromUrl.mockRejectedValueOnce({ code: "USER_CANCELLED" });
    await openPass({ offered: true });

    await tap(ADD);

    expect(screen.getAllByText(/Wallet/)).toHaveLength(1);
  });
} else {
  test("Android is never offered Apple Wallet", async () => {
    await openPass({ offered: true });

    expect(screen.getByText("Share pass")).toBeOnTheScreen();
    expect(screen.queryByText(ADD)).toBeNull();
  });
}
