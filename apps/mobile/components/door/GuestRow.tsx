import { isLive, type Booking } from "@banquette/domain/model/booking";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radii, space } from "@/lib/design/tokens";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

export const isExpected = (booking: Booking) =>
  isLive(booking) && booking.entriesCount < booking.partySize;

function discOf(booking: Booking) {
  if (booking.status === "cancelled") return { icon: "close", tone: "bad" } as const;
  if (booking.entriesCount === 0) return { icon: "time", tone: "neutral" } as const;
  return isExpected(booking)
    ? ({ icon: "people", tone: "caution" } as const)
    : ({ icon: "checkmark", tone: "good" } as const);
}

export const GuestRow = memo(function GuestRow({
  booking,
  onAdmit,
}: {
  booking: Booking;
  onAdmit: (code: string) => unknown;
}) {
  const { t } = useTranslation();
  const facts = [
    t("plan.table", { label: booking.tableLabel }),
    `${booking.entriesCount}/${booking.partySize}`,
  ];
  if (!isLive(booking)) facts.push(t(`bookings.status.${booking.status}`));

  return (
    <Card style={styles.row}>
      <IconTile {...discOf(booking)} />
      <Column fill>
        <Text variant="row">{booking.guestName}</Text>
        <Text variant="meta" ink="secondary">
          {facts.join(" · ")}
        </Text>
      </Column>
      {isExpected(booking) && (
        <Button
          variant="secondary"
          label={t("door.admit")}
          spokenLabel={`${t("door.admit")}: ${booking.guestName}`}
          onPress={() => onAdmit(booking.entryCode)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 76,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.field,
  },
});
