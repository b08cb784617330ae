import { minSpendFor } from "@banquette/domain/booking/bookTable";
import type { VenueEvent } from "@banquette/domain/model/event";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColumn } from "@/hooks/useColumn";
import { useMoney } from "@/hooks/useFormat";
import { useSeating } from "@/hooks/useSeating";
import { colors, PINNED_TEXT_SCALE, space } from "@/lib/design/tokens";
import { Button } from "../ui/Button";
import { Frost } from "../ui/Frost";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";
import { useLargeText } from "../ui/useLargeText";

interface Props {
  event: VenueEvent;
  /** The bar lies over the content, which has to clear it. */
  onHeight: (height: number) => void;
}

export function BookBar({ event, onHeight }: Props) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const router = useRouter();
  const money = useMoney();
  const { bottom } = useSafeAreaInsets();
  const { load, ownBooking, isFree, isFull } = useSeating(event);
  const free = load.data?.tables.filter(isFree);
  const cheapest = free?.length ? Math.min(...free.map((table) => minSpendFor(event, table))) : 0;

  return (
    <View style={styles.bar} onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      <Frost />
      <Column
        gap="md"
        style={[
          useColumn(),
          !largeText && styles.sideBySide,
          { paddingTop: space.md, paddingBottom: bottom + space.md },
        ]}
      >
        <Column fill={!largeText}>
          {ownBooking ? (
            <Text variant="row" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
              {t("events.yourTable", { label: ownBooking.tableLabel })}
            </Text>
          ) : (
            !!load.data?.tables.length && (
              <Text variant="row" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
                {free?.length ? t("events.tablesLeft", { count: free.length }) : t("events.full")}
              </Text>
            )
          )}
          {!ownBooking && cheapest > 0 && (
            <Text variant="meta" ink="secondary" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
              {t("events.from", { amount: money.short(cheapest) })}
            </Text>
          )}
        </Column>
        <View style={!largeText && styles.action}>
          {ownBooking ? (
            <Button
              label={t("bookings.showPass")}
              onPress={() => router.push(`/booking/${ownBooking.id}`)}
            />
          ) : (
            <Button
              variant={isFull ? "secondary" : "primary"}
              label={t(isFull ? "events.seePlan" : "events.book")}
              onPress={() => router.push(`/event/${event.id}/tables`)}
            />
          )}
        </View>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  sideBySide: { flexDirection: "row", alignItems: "center" },
  action: { minWidth: "50%", maxWidth: "62%" },
});
