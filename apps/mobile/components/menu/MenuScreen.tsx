import { useTranslation } from "react-i18next";
import { useSetting } from "@/hooks/useApp";
import { useLive } from "@/hooks/useLive";
import { venueMenu } from "@/lib/firebase/queries/catalogue";
import { Screen } from "../ui/Screen";
import { VenueHeader } from "../venues/VenueHeader";
import { MenuItemRow } from "./MenuItemRow";
import { MenuList } from "./MenuList";

export function MenuScreen() {
  const { t } = useTranslation();
  const venueId = useSetting("selectedVenueId");
  const menu = useLive(venueId ? venueMenu(venueId) : null);
  return (
    <Screen title={t("tabs.menu")} header={<VenueHeader title={t("tabs.menu")} />}>
      <MenuList menu={menu} renderItem={(item) => <MenuItemRow item={item} />} />
    </Screen>
  );
}
