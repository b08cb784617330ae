import { useRouter } from "expo-router";
import { StyleSheet } from "react-native";
import { useVenueTime } from "@/hooks/useFormat";
import { radii, space } from "@/lib/design/tokens";
import type { EventAtVenue } from "../../events/WithEvent";
import { surfaces } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Column } from "../../ui/Layout";
import { Picture } from "../../ui/Picture";
import { Tappable } from "../../ui/Tappable";
import { Text } from "../../ui/Text";
import { useLargeText } from "../../ui/useLargeText";
import { EventStatusTag } from "./EventStatusTag";
import { otherYear } from "./otherYear";

export function ProgrammeRow({ event, venue, now }: EventAtVenue & { now: number }) {
  const router = useRouter();
  const largeText = useLargeText();
  const time = useVenueTime(venue);
  return (
    <Tappable
      label={null}
      style={[surfaces.card, styles.row]}
      onPress={() => router.push(`/manage/events/${event.id}`)}
    >
      {!largeText && (
        <Picture
          source={event.coverUrl}
          venueName={venue.name}
          initialsSize={24}
          style={styles.cover}
        />
      )}
      <Column fill gap="xs">
        <Text variant="row" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="meta" ink="secondary">
          {time.day(event.startsAt) + otherYear({ event, venue }, now)} · {time.hours(event)}
        </Text>
        <EventStatusTag event={event} now={now} />
      </Column>
      <Icon name="chevron-forward" size={18} ink="secondary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: "row", alignItems: "center", padding: space.md },
  cover: { width: 76, height: 76, borderRadius: radii.field },
});
