import { headcount } from "@banquette/domain/door/admissions";
import { useTranslation } from "react-i18next";
import { useVenueTime } from "@/hooks/useFormat";
import { useLive } from "@/hooks/useLive";
import { useNight, useWorkingNight } from "@/hooks/useStaff";
import { useVenue } from "@/hooks/useVenue";
import { nightBookings } from "@/lib/firebase/queries/night";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

/** People in against people booked, and how fresh the list behind those figures is. */
export function Headcount() {
  const { t } = useTranslation();
  const time = useVenueTime(useVenue().data);
  const { entered, booked } = headcount(useNight((night) => night.bookings));
  const { status, updatedAt } = useLive(nightBookings(useWorkingNight().shift));
  const stale = updatedAt
    ? t("door.listUpdated", { time: time.time(updatedAt) })
    : t("door.listMissing");

  return (
    <Row gap="md">
      <Text variant="heading" role="status" aria-label={t("door.counter", { entered, booked })}>
        {entered}
        <Text variant="section" ink="copy">{` / ${booked}`}</Text>
      </Text>
      <Column fill>
        <Text variant="label" ink="copy">
          {t("door.entered")}
        </Text>
        <Text variant="meta" ink={status === "live" ? "copy" : "caution"}>
          {status === "live" ? t("door.listLive") : stale}
        </Text>
      </Column>
    </Row>
  );
}
