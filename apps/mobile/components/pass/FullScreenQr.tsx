import type { Pass } from "@banquette/domain/booking/pass";
import { isLive } from "@banquette/domain/model/booking";
import { Redirect, useFocusEffect } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useVenueTime } from "@/hooks/useFormat";
import { useGoBack } from "@/hooks/useGoBack";
import { useStayAwake } from "@/hooks/useStayAwake";
import { colors, PINNED_TEXT_SCALE, sizes, space } from "@/lib/design/tokens";
import { holdFullBrightness } from "@/lib/device/brightness";
import { EntryQr } from "../booking/EntryQr";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { Swipe } from "./Swipe";

export function FullScreenQr({ pass: { booking, event, venue } }: { pass: Pass }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const time = useVenueTime(venue);
  const close = useGoBack(`/booking/${booking.id}`);
  useStayAwake();
  useFocusEffect(holdFullBrightness);
  if (!isLive(booking)) return <Redirect href={`/booking/${booking.id}`} />;
  const { entriesCount: arrived, partySize } = booking;

  return (
    <Screen title={t("pass.fullScreen")}>
      <StatusBar style="dark" />
      <View style={[styles.paper, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row align="flex-start" style={styles.header}>
          <Column fill>
            <Text
              role="heading"
              variant="section"
              color={colors.ink}
              numberOfLines={2}
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            >
              {event?.title ?? t("bookings.untitled")}
            </Text>
            {event && venue && (
              <Text
                variant="meta"
                color={colors.muted}
                numberOfLines={1}
                maxFontSizeMultiplier={PINNED_TEXT_SCALE}
              >
                {`${time.day(event.startsAt)} · ${venue.name}`}
              </Text>
            )}
          </Column>
          <IconButton icon="close" label={t("common.close")} onPress={close} />
        </Row>
        <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
          <Swipe direction="down" onSwipe={close}>
            <EntryQr code={booking.entryCode} size={Math.min(width, height * 0.6, sizes.column)} />
          </Swipe>
          <Column gap="sm" style={styles.caption}>
            <Text
              variant="strongMeta"
              color={colors.muted}
              centred
              selectable
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            >
              {booking.entryCode}
            </Text>
            <Text variant="heading" color={colors.ink} centred>
              {t("plan.table", { label: booking.tableLabel })}
            </Text>
            <Text variant="title" color={colors.ink} centred aria-live="polite">
              {arrived > 0
                ? t("pass.arrived", { arrived, partySize })
                : t("bookings.people", { count: partySize })}
            </Text>
          </Column>
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, backgroundColor: colors.paper },
  header: { paddingHorizontal: space.gutter, paddingTop: space.md },
  body: { flexGrow: 1, justifyContent: "center", paddingBottom: space.xl },
  caption: { paddingHorizontal: space.gutter },
});
