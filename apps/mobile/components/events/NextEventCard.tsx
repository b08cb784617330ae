import { StyleSheet } from "react-native";
import { useVenueTime } from "@/hooks/useFormat";
import { black, colors, radii, space } from "@/lib/design/tokens";
import { Fill } from "../ui/Fill";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Picture } from "../ui/Picture";
import { Tag } from "../ui/Tag";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import type { ListingProps } from "./EventRow";
import { EventTimingTag } from "./EventTimingTag";

export function NextEventCard({ event, venue, now, onPress }: ListingProps) {
  const time = useVenueTime(venue);
  return (
    <Tappable label={null} onPress={onPress} style={styles.card}>
      <Picture
        source={event.coverUrl}
        venueName={venue.name}
        initialsSize={96}
        style={StyleSheet.absoluteFill}
      />
      <Row justify="space-between" wrap style={styles.tags}>
        <Tag tone="overPicture" icon="calendar" label={time.day(event.startsAt)} />
        <EventTimingTag event={event} now={now} />
      </Row>
      <Column gap="sm" style={styles.caption}>
        <Fill direction="down" colors={[black(0), black(65), black(80), black(90)]} />
        <Text variant="feature" numberOfLines={2}>
          {event.title}
        </Text>
        <Row>
          <Icon name="time" size={16} ink="copy" />
          <Text ink="copy" style={styles.hours}>
            {time.hours(event)}
          </Text>
        </Row>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 380,
    justifyContent: "space-between",
    borderRadius: radii.picture,
    borderWidth: 1,
    borderColor: colors.hairline,
    overflow: "hidden",
  },
  tags: { padding: space.gutter },
  // The shade grows with the text, so that the title reads on a white or yellow picture.
  caption: { padding: space.gutter, paddingTop: 72 },
  hours: { flexShrink: 1 },
});
