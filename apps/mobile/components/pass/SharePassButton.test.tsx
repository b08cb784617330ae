import { screen } from "@testing-library/react-native";
import Svg from "react-native-svg";
import { shareFile } from "@/lib/device/shareFile";
import { launch, tap } from "@/test/launch";

jest.mock("@/lib/device/shareFile", () => ({ shareFile: jest.fn(async () => {}) }));

async function shareDrawnAs(base64) {
  await launch("/booking/booking");
  await tap("Share pass");
  const [drawing] = screen.getByLabelText("Picture of the pass").findAllByType(Svg);
  drawing.instance.toDataURL = (deliver) => deliver(base64);
  await tap("Share the picture");
}

test("the picture goes to the share sheet as a PNG", async () => {
  await shareDrawnAs("cGljdHVyZQ==");

  expect(shareFile.mock.calls).toMatchObject([
    [{ mimeType: "image/png", encoding: "base64", content: "cGljdHVyZQ==" }],
  ]);
});

test("a picture that the phone failed to draw is reported, and nothing is shared", async () => {
  await shareDrawnAs(undefined);

  expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  expect(shareFile).not.toHaveBeenCalled();
});
