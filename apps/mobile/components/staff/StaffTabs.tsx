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
          route: "scanner",
          title: t("staff.tabs.scanner"),
          icon: "scan",
          offered: manages || role === "door",
        },
        { route: "more", title: t("staff.tabs.more"), icon: "person-circle" },
      ]}
    />
  );
}
