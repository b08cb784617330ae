import { Stack } from "expo-router";

// Swiping back starts at the edge only, or iOS would take a drag on the floor plan for it.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export const ScreenStack = () => <Stack screenOptions={OPTIONS} />;
