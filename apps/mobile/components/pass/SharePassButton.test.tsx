import { screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import Svg from "react-native-svg";
import { launch, settle, tap } from "@/test/launch";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

async function shareDrawnAs(base64) {
  const { app } = await launch("/booking/booking");
  await tap("Share pass");
  const [drawing] = screen.getByLabelText("Picture of the pass").findAllByType(Svg);
  drawing.instance.toDataURL = (deliver) => deliver(base64);
  await tap("Share the picture");
  return app;
}

test("the picture goes to the share sheet as a PNG", async () => {
  await shareDrawnAs("cGljdHVyZQ==");

  const [[uri, options]] = shareAsync.mock.calls;
  expect(options).toEqual({ mimeType: "image/png" });
  expect(await new File(uri).text()).toBe("picture");
});

test("signing out removes what was shared from the phone", async () => {
  const app = await shareDrawnAs("cGljdHVyZQ==");
  const file = new File(shareAsync.mock.calls[0][0]);
  expect(file.exists).toBe(true);

  await settle(app.session.signOut);

  expect(file.exists).toBe(false);
});

test("a picture that the phone failed to draw is reported, and nothing is shared", async () => {
  await shareDrawnAs(undefined);

  expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});
