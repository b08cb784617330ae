import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "@/lib/design/tokens";
import { Column } from "./Layout";

/** Blocks the height of the cards that are on their way. */
export function Skeleton({ heights }: { heights: number[] }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" role="progressbar" aria-label={t("common.loading")}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.card, backgroundColor: colors.hairline },
});
