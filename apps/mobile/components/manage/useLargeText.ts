import { useWindowDimensions } from "react-native";

/** Whether text is set so large that two labels no longer share a phone's width. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.2;
