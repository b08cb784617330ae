import { minSpendFor } from "@banquette/domain/booking/bookTable";
import type { VenueEvent } from "@banquette/domain/model/event";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColumn } from "@/hooks/useColumn";
import { useMoney } from "@/hooks/useFormat";
import { useSeating } from "@/hooks/useSeating";
import { colors, space } from "@/lib/design/tokens";
import { Button } from "../ui/Button";
import { Frost } from "../ui/Frost";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

export function BookBar({ event }: { event: VenueEvent }) {
  const { t } = useTranslation();
  const router = useRouter();
  const money = useMoney();
  const { bottom } = useSafeAreaInsets();
  const { load, ownBooking, isFree } = useSeating(event);
  const free = load.data?.tables.filter(isFree);
  const cheapest = free?.length ? Math.min(...free.map((table) => minSpendFor(event, table))) : 0;

  return (
    <View style={styles.bar}>
      <Frost />
      <Row
        gap="md"
        style={[useColumn(), { paddingTop: space.md, paddingBottom: bottom + space.md }]}
      >
        <Column fill>
          {ownBooking ? (
            <Text variant="row">{t("events.yourTable", { label: ownBooking.tableLabel })}</Text>
          ) : (
            free && (
              <Text variant="row">
                {free.length > 0
                  ? t("events.tablesLeft", { count: free.length })
                  : t("events.full")}
              </Text>
            )
          )}
          {!ownBooking && cheapest > 0 && (
            <Text variant="meta" ink="secondary">
              {t("events.from", { amount: money.short(cheapest) })}
            </Text>
          )}
        </Column>
        <View style={styles.action}>
          {ownBooking ? (
            <Button
              label={t("bookings.showPass")}
              onPress={() => router.push(`/booking/${ownBooking.id}`)}
            />
          ) : (
            <Button
              label={t("events.book")}
              onPress={() => router.push(`/event/${event.id}/tables`)}
            />
          )}
        </View>
      </Row>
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
  action: { minWidth: "50%", maxWidth: "62%" },
});
