import { screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { launch, tap } from "@/test/launch";

test("the address opens the phone's own maps app", async () => {
  await launch("/event/event");

  await tap(/1 rue de l’Exemple/);

  const search = Platform.OS === "ios" ? "maps:?q=" : "geo:0,0?q=";
  expect(Linking.openURL).toHaveBeenCalledWith(
    `${search}1%20rue%20de%20l%E2%80%99Exemple%2C%20Paris`,
  );
});

test("a phone with no maps app says so", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("No app can open this."));
  await launch("/event/event");

  await tap(/1 rue de l’Exemple/);

  expect(screen.getByText(/maps app/)).toBeOnTheScreen();
});
