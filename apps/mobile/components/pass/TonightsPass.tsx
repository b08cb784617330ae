import type { Pass } from "@banquette/domain/booking/pass";
import { compact } from "es-toolkit/array/compact";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { surfaces } from "../ui/Card";
import { Fill } from "../ui/Fill";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { useLargeText } from "../ui/useLargeText";

/** One tap to what the night needs next: the code at the door, then the table. */
export function TonightsPass({ pass: { id, booking, venue } }: { pass: Pass }) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const router = useRouter();
  const { gradient, text: color } = useTheme().accentFill;
  const isInside = booking.status === "checked_in";

  return (
    <Tappable
      label={null}
      onPress={() => router.push(isInside ? `/booking/${id}` : `/booking/${id}/code`)}
      style={[surfaces.card, styles.card]}
    >
      <Fill colors={gradient} />
      {!largeText && <Icon name="qr-code" size={32} color={color} />}
      <Column fill>
        <Text variant="section" color={color}>
          {t("pass.tonight")}
        </Text>
        <Text variant="strongMeta" color={color} numberOfLines={2}>
          {compact([t("plan.table", { label: booking.tableLabel }), venue?.name]).join(" · ")}
        </Text>
      </Column>
      <Icon name="chevron-forward" color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", borderWidth: 0 },
});
