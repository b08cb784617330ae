import { openURL } from "expo-linking";
import { Platform } from "react-native";

const MAP_SEARCH = Platform.select({
  ios: "maps:?q=",
  android: "geo:0,0?q=",
  default: "https://www.google.com/maps/search/?api=1&query=",
});

/** Resolves to false on a device with no app for it, such as a tablet that cannot call. */
async function open(url: string) {
  if (Platform.OS !== "web" || !url.startsWith("https:")) return openURL(url).catch(() => false);
  // In a new tab, so that the app stays open.
  window.open(url, "_blank", "noopener");
  return true;
}

export const openMaps = (address: string) => open(MAP_SEARCH + encodeURIComponent(address));

export const openDialler = (phone: string) => open(`tel:${phone.replace(/[^\d+]/g, "")}`);
