import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold, ...Ionicons.font };

/** True once there is no point in waiting longer: the system's font beats a blank screen. */
export function useAppFonts() {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null;
}
