import { StyleSheet } from "react-native";
import { useVenueTime } from "@/hooks/useFormat";
import { radii, space } from "@/lib/design/tokens";
import { surfaces } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Picture } from "../ui/Picture";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { useLargeText } from "../ui/useLargeText";
import { EventTimingTag } from "./EventTimingTag";
import type { EventAtVenue } from "./WithEvent";

export interface ListingProps extends EventAtVenue {
  now: number;
  onPress: () => void;
}

export function EventRow({ event, venue, now, onPress }: ListingProps) {
  const time = useVenueTime(venue);
  const largeText = useLargeText();
  return (
    <Tappable label={null} onPress={onPress} style={[surfaces.card, styles.row]}>
      {!largeText && (
        <Picture
          source={event.coverUrl}
          venueName={venue.name}
          initialsSize={28}
          style={styles.cover}
        />
      )}
      <Column fill gap="xs">
        <Text variant="label" ink="accent">
          {time.day(event.startsAt)}
        </Text>
        <Text variant="row" numberOfLines={2}>
          {event.title}
        </Text>
        <Row wrap>
          <Text variant="meta" ink="secondary">
            {time.hours(event)}
          </Text>
          <EventTimingTag event={event} now={now} />
        </Row>
      </Column>
      <Icon name="chevron-forward" size={18} ink="secondary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: space.md },
  cover: { width: 88, height: 88, borderRadius: radii.field },
});
