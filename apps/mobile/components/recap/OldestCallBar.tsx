import type { waitingCalls } from "@banquette/domain/service/recap";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors, COMPACT_TEXT_SCALE, radii, sizes, space } from "@/lib/design/tokens";
import { Elapsed } from "../ui/Elapsed";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Pulse } from "../ui/Pulse";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

/** The table that has waited longest, under the thumb wherever the grid is scrolled to. */
export function OldestCallBar({
  calls: [oldest, ...others],
}: {
  calls: ReturnType<typeof waitingCalls>;
}) {
  const { t } = useTranslation();
  const router = useRouter();
  if (!oldest) return null;
  return (
    <Tappable
      label={null}
      onPress={() => router.push(`/staff/table/${oldest.booking.id}`)}
      style={styles.bar}
    >
      <Pulse>
        <Icon name="hand-left" size={24} color={colors.ink} />
      </Pulse>
      <Column fill>
        <Text variant="row" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} color={colors.ink}>
          {t("recap.isCalling", { label: oldest.booking.tableLabel })}
        </Text>
        {others.length > 0 && (
          <Text variant="meta" maxFontSizeMultiplier={COMPACT_TEXT_SCALE} color={colors.ink}>
            {t("recap.moreCalls", { count: others.length })}
          </Text>
        )}
      </Column>
      <Text variant="money" color={colors.ink}>
        <Elapsed since={oldest.createdAt} />
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.control,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    borderRadius: radii.pill,
    backgroundColor: colors.caution,
  },
});
