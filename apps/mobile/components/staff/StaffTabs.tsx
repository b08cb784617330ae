import { useTranslation } from "react-i18next";
import { useWorkingNight } from "@/hooks/useStaff";
import { FloatingTabs } from "../ui/FloatingTabs";

export function StaffTabs() {
  const { t } = useTranslation();
  const { id, role } = useWorkingNight().shift;
  const manages = role === "manager";
  return (
    <FloatingTabs
      sceneKey={id}
      tabs={[
        {
          route: "recap",
          title: t("staff.tabs.recap"),
          icon: "grid",
          offered: manages || role === "waiter",
        },
        {
          route: "scanner",
          title: t("staff.tabs.scanner"),
          icon: "scan",
          offered: manages || role === "door",
        },
        {
          route: "bar",
          title: t("staff.tabs.bar"),
          icon: "wine",
          offered: manages || role === "bar",
        },
        { route: "report", title: t("staff.tabs.report"), icon: "stats-chart", offered: manages },
        { route: "more", title: t("staff.tabs.more"), icon: "person-circle" },
      ]}
    />
  );
}
