import { headcount } from "@banquette/domain/door/admissions";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useVenueTime } from "@/hooks/useFormat";
import { useLive } from "@/hooks/useLive";
import { useNight, useWorkingNight } from "@/hooks/useStaff";
import { useVenue } from "@/hooks/useVenue";
import { COMPACT_TEXT_SCALE, space } from "@/lib/design/tokens";
import { nightBookings } from "@/lib/firebase/queries/night";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

/** People in against people booked, and how fresh the list behind those figures is. */
export function Headcount({ stacked }: { stacked?: boolean }) {
  const { t } = useTranslation();
  const time = useVenueTime(useVenue().data);
  const { entered, booked } = headcount(useNight((night) => night.bookings));
  const { data, status, updatedAt } = useLive(nightBookings(useWorkingNight().shift));
  const staleness = () =>
    updatedAt ? t("door.listUpdated", { time: time.time(updatedAt) }) : t("door.listMissing");

  return (
    <View style={!stacked && styles.line}>
      <Row align="baseline" style={styles.shrinking}>
        {data ? (
          <Text variant="heading" role="status" aria-label={t("door.counter", { entered, booked })}>
            {entered}
            <Text
              variant="section"
              ink="copy"
              maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
            >{` / ${booked}`}</Text>
          </Text>
        ) : (
          <Text variant="heading" ink="secondary" aria-hidden>
            –
          </Text>
        )}
        <Text
          variant="label"
          ink="copy"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
          style={styles.shrinking}
        >
          {t("door.entered")}
        </Text>
      </Row>
      <Text
        variant="meta"
        ink={status === "live" ? "copy" : "caution"}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
      >
        {status === "live" ? t("door.listLive") : staleness()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  shrinking: { flexShrink: 1 },
});
