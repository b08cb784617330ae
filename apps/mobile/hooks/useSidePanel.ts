import { useWindowDimensions } from "react-native";
import { sizes } from "@/lib/design/tokens";

export const SIDE_PANEL_WIDTH = 400;

/** Whether a panel fits beside a full column. */
export const useSidePanel = () => useWindowDimensions().width >= sizes.column + SIDE_PANEL_WIDTH;
