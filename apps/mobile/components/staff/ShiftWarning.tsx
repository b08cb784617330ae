import { isTonight } from "@banquette/domain/events/schedule";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/hooks/useApp";
import { useVenueTime } from "@/hooks/useFormat";
import { useLiveDoc } from "@/hooks/useLive";
import { useNow } from "@/hooks/useNow";
import { useNight, useWorkingNight } from "@/hooks/useStaff";
import { useVenue } from "@/hooks/useVenue";
import { ownShift } from "@/lib/firebase/queries/night";
import { Callout } from "../ui/Callout";

/** A phone on the wrong night, or on a dead list, would otherwise just look quiet. */
export function ShiftWarning() {
  const { t } = useTranslation();
  const time = useVenueTime(useVenue().data);
  const { data: shift } = useLiveDoc(ownShift(useWorkingNight().shift));
  const event = useNight((night) => night.event);
  const stalled = useNight((night) => night.stalled);
  const online = useOnline();
  const now = useNow();

  if (stalled && online) return <Callout text={t("shift.stalled")} />;
  if (event?.status === "cancelled") return <Callout text={t("events.cancelled")} />;
  if (shift?.endedAt) return <Callout tone="caution" text={t("shift.counted")} />;
  return (
    <Callout
      tone="caution"
      text={
        event &&
        !isTonight(event, now) &&
        t("shift.notTonight", { day: time.longDay(event.startsAt) })
      }
    />
  );
}
