import { mayActAs } from "@banquette/domain/model/profile";
import { Redirect } from "expo-router";
import { useProfile } from "@/hooks/useProfile";
import { StaffLayout } from "../staff/StaffLayout";

export function ManageLayout() {
  const { data: profile } = useProfile();
  return profile && !mayActAs(profile, "manager") ? <Redirect href="/staff" /> : <StaffLayout />;
}
