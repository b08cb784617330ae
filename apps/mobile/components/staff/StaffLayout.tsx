import { Redirect, useIsFocused } from "expo-router";
import { useAccount } from "@/hooks/useApp";
import { DensityContext, STAFF_DENSITY } from "@/hooks/useDensity";
import { StaffContext } from "@/hooks/useStaff";
import { ScreenStack } from "../shell/ScreenStack";
import { InterruptedSheet } from "../sync/InterruptedSheet";

export function StaffLayout() {
  const account = useAccount();
  const focused = useIsFocused();
  if (!account?.staff) return <Redirect href="/staff-sign-in" />;
  return (
    <StaffContext value={account.staff}>
      <DensityContext value={STAFF_DENSITY}>
        <ScreenStack />
        {focused && <InterruptedSheet />}
      </DensityContext>
    </StaffContext>
  );
}
