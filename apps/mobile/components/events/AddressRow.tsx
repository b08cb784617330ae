import { addressOf } from "@banquette/domain/model/event";
import { useTranslation } from "react-i18next";
import { useApp } from "@/hooks/useApp";
import { openMaps } from "@/lib/device/links";
import { ListRow } from "../ui/ListRow";
import type { EventAtVenue } from "./WithEvent";

export function AddressRow({ event, venue }: EventAtVenue) {
  const { t } = useTranslation();
  const { toast } = useApp();
  const address = addressOf(event, venue);

  async function showOnMap() {
    if (!(await openMaps(address))) toast.show("caution", t("events.noMaps"));
  }
  return <ListRow icon="location" title={venue.name} detail={address} onPress={showOnMap} />;
}
