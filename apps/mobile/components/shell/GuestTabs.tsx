import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAccount, useSetting } from "@/hooks/useApp";
import { useLive } from "@/hooks/useLive";
import { venueMenu } from "@/lib/firebase/queries/catalogue";
import { FloatingTabs } from "../ui/FloatingTabs";

export function GuestTabs() {
  const { t } = useTranslation();
  const account = useAccount();
  const venueId = useSetting("selectedVenueId");
  // Stored before it is first opened, which is usually inside the club.
  useLive(venueId ? venueMenu(venueId) : null);
  if (account?.staff) return <Redirect href="/staff" />;
  if (!venueId) return <Redirect href="/venues" />;

  return (
    <FloatingTabs
      // Another venue starts with every filter cleared.
      sceneKey={venueId}
      tabs={[
        { route: "index", title: t("tabs.events"), icon: "calendar" },
        { route: "bookings", title: t("tabs.bookings"), icon: "ticket" },
        { route: "menu", title: t("tabs.menu"), icon: "wine" },
        { route: "profile", title: t("tabs.profile"), icon: "person" },
      ]}
    />
  );
}
