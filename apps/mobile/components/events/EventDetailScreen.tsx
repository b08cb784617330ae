import { hasEnded, isBookable } from "@banquette/domain/events/schedule";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColumn } from "@/hooks/useColumn";
import { useVenueTime } from "@/hooks/useFormat";
import { useGoBack } from "@/hooks/useGoBack";
import { useNativeDriver, useReducedMotion } from "@/hooks/useMotion";
import { useNow } from "@/hooks/useNow";
import { black, colors, sizes, space } from "@/lib/design/tokens";
import { Callout } from "../ui/Callout";
import { Fill } from "../ui/Fill";
import { IconButton } from "../ui/IconButton";
import { Column } from "../ui/Layout";
import { ListRow, RowGroup } from "../ui/ListRow";
import { Picture } from "../ui/Picture";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { AddressRow } from "./AddressRow";
import { BookBar } from "./BookBar";
import { EventTimingTag } from "./EventTimingTag";
import type { EventAtVenue } from "./WithEvent";

const COVER_HEIGHT = 400;
/** Past this many characters, a title in the page size would fill a small screen. */
const LONG_TITLE = 40;
const CLEAR_GROUND = `${colors.ground}00`;

export function EventDetailScreen({ event, venue }: EventAtVenue) {
  const { t } = useTranslation();
  const time = useVenueTime(venue);
  const now = useNow();
  const insets = useSafeAreaInsets();
  const column = useColumn();
  const goBack = useGoBack("/");
  const [scrolled] = useState(() => new Animated.Value(0));
  const parallax = scrolled.interpolate({
    inputRange: [0, COVER_HEIGHT],
    outputRange: [0, useReducedMotion() ? 0 : COVER_HEIGHT / 3],
    extrapolate: "clamp",
  });
  const topBarOpacity = scrolled.interpolate({
    inputRange: [COVER_HEIGHT / 3, COVER_HEIGHT / 2],
    outputRange: [0, 1],
    extrapolate: "clamp",
  });
  const topBarHeight = insets.top + sizes.touch + 2 * space.md;
  const [bookBarHeight, setBookBarHeight] = useState(0);
  const bookable = isBookable(event, now);

  return (
    <Screen title={event.title}>
      <Animated.ScrollView
        scrollEventThrottle={16}
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrolled } } }], {
          useNativeDriver,
        })}
        contentContainerStyle={{
          paddingBottom: (bookable ? bookBarHeight : insets.bottom) + space.xl,
        }}
      >
        <View style={styles.cover}>
          <Animated.View style={{ transform: [{ translateY: parallax }] }}>
            <Picture
              source={event.coverUrl}
              venueName={venue.name}
              initialsSize={96}
              style={styles.cover}
            />
          </Animated.View>
          <Fill direction="down" colors={[CLEAR_GROUND, CLEAR_GROUND, colors.ground]} />
        </View>
        <Column gap="gutter" style={[column, styles.body]}>
          <Column gap="sm" align="flex-start">
            <EventTimingTag event={event} now={now} />
            <Text
              role="heading"
              variant={event.title.length > LONG_TITLE ? "feature" : "page"}
              style={styles.title}
            >
              {event.title}
            </Text>
          </Column>
          <Callout text={event.status === "cancelled" && t("events.cancelled")} />
          <Callout
            tone="info"
            text={event.status === "published" && hasEnded(event, now) && t("events.ended")}
          />
          <RowGroup>
            <ListRow icon="calendar" title={time.longDay(event.startsAt)} />
            <ListRow
              icon="time"
              title={time.hours(event)}
              detail={t("events.localTime", { city: venue.city })}
            />
            <AddressRow event={event} venue={venue} />
          </RowGroup>
          {event.description !== "" && (
            <Column gap="sm">
              <Text role="heading" aria-level={2} variant="section">
                {t("events.about")}
              </Text>
              <Text ink="copy">{event.description}</Text>
            </Column>
          )}
        </Column>
      </Animated.ScrollView>
      {/* The status bar is light, and so may the cover be. */}
      <View style={[styles.top, { height: 2 * insets.top }]}>
        <Fill direction="down" colors={[black(65), black(0)]} />
      </View>
      <Animated.View
        style={[styles.top, styles.topBar, { height: topBarHeight, opacity: topBarOpacity }]}
      />
      <View style={[column, styles.back, { top: insets.top + space.md }]}>
        <IconButton
          variant="overPicture"
          icon="chevron-back"
          label={t("common.back")}
          onPress={goBack}
        />
      </View>
      {bookable && <BookBar event={event} onHeight={setBookBarHeight} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT, overflow: "hidden" },
  body: { marginTop: -72 },
  title: { alignSelf: "stretch" },
  top: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  topBar: { borderBottomWidth: 1, borderColor: colors.hairline, backgroundColor: colors.ground },
  back: { position: "absolute", pointerEvents: "box-none" },
});
