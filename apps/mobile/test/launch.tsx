import { randomUUID } from "node:crypto";
import path from "node:path";
import {
  aBooking,
  aGuest,
  anEvent,
  aTable,
  aVenue,
  DOORS_OPEN,
} from "@banquette/domain/test/builders";
import { HOUR } from "@banquette/domain/time";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState } from "react-native";
import { AppProviders } from "@/components/shell/AppProviders";
import { linkedServices } from "@/lib/device/linkedServices";
import { deviceServices } from "@/lib/device/services";
import { Shelf } from "@/lib/storage/shelf";
import { createApp } from "@/store/app";
import { memoryBackend } from "./memoryBackend";

export const PASS_URL = "https://functions.example/walletPass";

/** Lets promises, timers and renders run their course. */
export async function settle(action = () => {}) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(100));
}

export async function tap(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
  await settle();
}

/**
 * Opens the real routes at `url`, four hours before a night with one booking. `user` is signed in,
 * and on shift if they are staff. Any other option replaces that service.
 */
export async function launch(
  url,
  { user = aGuest(), documents = {}, now = DOORS_OPEN - 4 * HOUR, ...replaced } = {},
) {
  jest.useFakeTimers({ now });
  const watchers = new Set<(state) => void>();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_, watcher) => {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  });

  const backend = memoryBackend({
    profiles: [user],
    venues: [aVenue()],
    events: [anEvent()],
    tables: [aTable()],
    bookings: [aBooking()],
    ...documents,
  });
  const services = {
    ...deviceServices(),
    ...linkedServices({ url: PASS_URL, idToken: async () => "id-token" }),
    backend,
    newId: randomUUID,
    media: { urlFor: (key) => key },
    push: { register: async () => null, onReceive: () => () => {} },
    ...replaced,
  };
  await signIn(new Shelf(services.storage), user, now);

  const app = createApp(services);
  renderRouter(path.join(__dirname, "../app"), {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders app={app}>{children}</AppProviders>,
  });
  await settle();
  return {
    app,
    backend,
    setAppState: (state) => settle(() => watchers.forEach((watcher) => watcher(state))),
  };
}

async function signIn(shelf, { id, role, venueId, nickname }, createdAt) {
  if (!(await shelf.readText("settings")))
    await shelf.write("settings", { selectedVenueId: "venue" });
  await shelf.write("identity", {
    userId: id,
    email: null,
    staff: venueId && { venueId, epoch: 0 },
  });
  if (!venueId) return;
  const shift = { id: "shift", venueId, eventId: "event", staffId: id, role, nickname, createdAt };
  await shelf.write(`private/${id}/shift`, shift);
}
