import { mayActAs } from "@banquette/domain/model/profile";
import { Redirect } from "expo-router";
import { allOf } from "@/hooks/useLive";
import { useProfile } from "@/hooks/useProfile";
import { useCurrentNight } from "@/hooks/useStaff";
import { useVenue } from "@/hooks/useVenue";
import { LoadingScreen } from "../shell/LoadingScreen";

const FIRST_SCREEN = {
  door: "/staff/scanner",
  waiter: "/staff/recap",
  bar: "/staff/bar",
  manager: "/staff/recap",
} as const;

export function StaffHome() {
  const night = useCurrentNight();
  const load = allOf({ venue: useVenue(), profile: useProfile() });
  if (night) return <Redirect href={FIRST_SCREEN[night.shift.role]} />;
  if (!load.data && load.status === "connecting") {
    return <LoadingScreen parent="/staff/shift" load={load} shape={[74, 80, 56]} />;
  }

  const { venue, profile } = load.data ?? {};
  const isSettingUp = profile && mayActAs(profile, "manager") && venue?.active === false;
  return <Redirect href={isSettingUp ? "/manage" : "/staff/shift"} />;
}
