import { mayActAs } from "@banquette/domain/model/profile";
import { Redirect } from "expo-router";
import { useProfile } from "@/hooks/useProfile";
import { NightContext, useCurrentNight } from "@/hooks/useStaff";
import { ScreenStack } from "../shell/ScreenStack";

export function ShiftLayout() {
  const night = useCurrentNight();
  const { data: profile } = useProfile();
  // A manager can take a role away in the middle of a shift.
  if (!night || (profile && !mayActAs(profile, night.shift.role)))
    return <Redirect href="/staff/shift" />;
  return (
    <NightContext value={night}>
      <ScreenStack />
    </NightContext>
  );
}
