import type { Booking } from "@banquette/domain/model/booking";
import { sumBy } from "es-toolkit/math/sumBy";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTables } from "@/hooks/useEvents";
import { useVenueTime } from "@/hooks/useFormat";
import { space } from "@/lib/design/tokens";
import type { EventAtVenue } from "../../events/WithEvent";
import { Card } from "../../ui/Card";
import { Fact } from "../../ui/Fact";
import { Column, Row } from "../../ui/Layout";
import { Picture } from "../../ui/Picture";
import { Text } from "../../ui/Text";
import { EventStatusTag } from "./EventStatusTag";
import { otherYear } from "./otherYear";

interface Props extends EventAtVenue {
  bookings: Booking[] | undefined;
  now: number;
}

export function EventSummary({ event, venue, bookings, now }: Props) {
  const { t } = useTranslation();
  const time = useVenueTime(venue);
  const kept = bookings?.filter(({ status }) => status !== "cancelled");
  const held = useTables(venue.id).data?.filter(({ id }) => event.heldTableIds.includes(id));
  return (
    <Card>
      <Picture
        source={event.coverUrl}
        venueName={venue.name}
        initialsSize={56}
        style={styles.cover}
      />
      <EventStatusTag event={event} now={now} />
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="feature">
          {event.title}
        </Text>
        <Text ink="copy">
          {time.longDay(event.startsAt) + otherYear({ event, venue }, now)} · {time.hours(event)}
        </Text>
      </Column>
      <Row wrap gap="xl">
        <Fact snug label={t("programme.booked")} value={kept?.length ?? "–"} />
        <Fact
          snug
          label={t("programme.expected")}
          value={kept ? sumBy(kept, ({ partySize }) => partySize) : "–"}
        />
        <Fact snug label={t("programme.held")} value={held?.length ?? "–"} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: 160, marginTop: -space.lg, marginHorizontal: -space.lg },
});
