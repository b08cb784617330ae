import { cancelCutoff, guestMayCancel } from "@banquette/domain/booking/cancelBooking";
import type { Pass } from "@banquette/domain/booking/pass";
import { hasEnded } from "@banquette/domain/events/schedule";
import type { VenueEvent } from "@banquette/domain/model/event";
import { SECOND } from "@banquette/domain/time";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useVenueTime } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { openDialler } from "@/lib/device/links";
import { CancelBookingSheet } from "../shell/deferredSheets";
import { Button } from "../ui/Button";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

export function CancelBooking({ booking, event, venue }: Omit<Pass, "id"> & { event: VenueEvent }) {
  const { t } = useTranslation();
  const time = useVenueTime(venue);
  const now = useNow(SECOND);
  const [asking, setAsking] = useState(false);
  const allowed = guestMayCancel(booking, event, now);
  const cutoff = cancelCutoff(event);
  if (hasEnded(event, now)) return null;

  return (
    <Column gap="sm">
      <Button
        variant="destructive"
        label={t("bookings.cancel.action")}
        disabled={!allowed}
        onPress={() => setAsking(true)}
      />
      <Text variant="meta" ink="secondary" centred>
        {allowed && venue
          ? t("bookings.cancel.until", { day: time.day(cutoff), time: time.time(cutoff) })
          : t("bookings.cancel.rule")}
      </Text>
      {!allowed && !!venue?.phone && (
        <Button
          variant="text"
          icon="call"
          label={t("bookings.cancel.call", { phone: venue.phone })}
          onPress={() => openDialler(venue.phone)}
        />
      )}
      {asking && <CancelBookingSheet booking={booking} onClose={() => setAsking(false)} />}
    </Column>
  );
}
