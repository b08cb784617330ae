import { isTonight } from "@banquette/domain/events/schedule";
import { useTranslation } from "react-i18next";
import { useVenueTime } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useNight } from "@/hooks/useStaff";
import { useVenue } from "@/hooks/useVenue";
import { Callout } from "../ui/Callout";

/** A code is valid for the shift's event, so a shift on the wrong night turns everyone away. */
export function NotTonightWarning() {
  const { t } = useTranslation();
  const time = useVenueTime(useVenue().data);
  const event = useNight((night) => night.event);
  const now = useNow();
  if (event?.status === "cancelled") return <Callout text={t("events.cancelled")} />;
  return (
    <Callout
      tone="caution"
      text={
        event &&
        !isTonight(event, now) &&
        t("door.notTonight", { day: time.longDay(event.startsAt) })
      }
    />
  );
}
