import { Redirect, Stack } from "expo-router";
import { NightContext, useCurrentNight } from "@/hooks/useStaff";

export function ShiftLayout() {
  const night = useCurrentNight();
  if (!night) return <Redirect href="/staff/shift" />;
  return (
    <NightContext value={night}>
      <Stack screenOptions={{ headerShown: false }} />
    </NightContext>
  );
}
