import { addEventListener, configure } from "@react-native-community/netinfo";

export function onLinkChange(listener: (linked: boolean) => void) {
  // The app asks its own server, so NetInfo need not ask Google's.
  configure({ reachabilityShouldRun: () => false });
  // Null means "still checking", which is not offline.
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
}
