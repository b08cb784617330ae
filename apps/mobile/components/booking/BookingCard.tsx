import type { Pass } from "@banquette/domain/booking/pass";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useVenueTime } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { radii, space } from "@/lib/design/tokens";
import { surfaces } from "../ui/Card";
import { Fill } from "../ui/Fill";
import { Column, Row } from "../ui/Layout";
import { Picture } from "../ui/Picture";
import { Tag } from "../ui/Tag";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { useLargeText } from "../ui/useLargeText";
import { BookingStatusTag } from "./BookingStatusTag";

export function BookingCard({
  pass: { booking, event, venue },
  onPress,
}: {
  pass: Pass;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const time = useVenueTime(venue);
  return (
    <Tappable label={null} onPress={onPress} style={[surfaces.card, styles.card]}>
      <Fill colors={useTheme().wash} />
      {!largeText && (
        <Picture
          source={event?.coverUrl ?? ""}
          venueName={venue?.name ?? ""}
          initialsSize={28}
          style={styles.cover}
        />
      )}
      <Column fill gap="xs">
        {venue && (
          <Text variant="label" ink="accent" numberOfLines={1}>
            {venue.name}
          </Text>
        )}
        <Text variant="row" numberOfLines={2}>
          {event?.title ?? t("bookings.untitled")}
        </Text>
        {event && venue && (
          <Text
            variant="meta"
            ink="secondary"
          >{`${time.day(event.startsAt)} · ${time.hours(event)}`}</Text>
        )}
        <Row wrap gap="xs" style={styles.tags}>
          <BookingStatusTag status={booking.status} />
          <Tag label={t("plan.table", { label: booking.tableLabel })} />
        </Row>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: space.md },
  cover: { width: 88, height: 106, borderRadius: radii.field },
  tags: { marginTop: space.xs },
});
