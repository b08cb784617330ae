import { Redirect } from "expo-router";
import { useCurrentNight } from "@/hooks/useStaff";

const FIRST_SCREEN = {
  door: "/staff/scanner",
  waiter: "/staff/recap",
  bar: "/staff/bar",
  manager: "/staff/recap",
} as const;

export function StaffHome() {
  const night = useCurrentNight();
  return <Redirect href={night ? FIRST_SCREEN[night.shift.role] : "/staff/shift"} />;
}
