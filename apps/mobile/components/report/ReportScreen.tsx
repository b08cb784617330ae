import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useWorkingNight } from "@/hooks/useStaff";
import { StaffHeader } from "../staff/StaffHeader";
import { BackHeader } from "../ui/BackHeader";
import { Screen } from "../ui/Screen";
import { Report } from "./Report";

export function TonightsReportScreen() {
  const { t } = useTranslation();
  const { eventId } = useWorkingNight().shift;
  // A tab stays mounted, and adding up the night at every order would slow the other tabs.
  const focused = useIsFocused();
  return (
    <Screen wide title={t("report.title")} header={<StaffHeader />}>
      {focused && <Report eventId={eventId} />}
    </Screen>
  );
}

export function EventReportScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen
      wide
      title={t("report.title")}
      header={<BackHeader title={t("report.title")} parent="/manage" />}
    >
      <Report eventId={id} />
    </Screen>
  );
}
