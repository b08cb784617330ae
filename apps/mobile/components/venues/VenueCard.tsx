import type { Venue } from "@banquette/domain/model/venue";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { space } from "@/lib/design/tokens";
import { surfaces } from "../ui/Card";
import { Fill } from "../ui/Fill";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { useLargeText } from "../ui/useLargeText";
import { VenueLogo } from "./VenueLogo";

interface Props {
  venue: Pick<Venue, "name" | "city" | "logoUrl">;
  current?: boolean;
  onPress: () => unknown;
}

export function VenueCard({ venue, current, onPress }: Props) {
  const { t } = useTranslation();
  const { wash, accent } = useTheme();
  const largeText = useLargeText();
  const mark = current ? (
    <Tag tone="solid" label={t("venues.current")} />
  ) : (
    <Icon name="arrow-forward" ink="accent" />
  );

  return (
    <Tappable label={null} onPress={onPress} style={[surfaces.card, styles.card]}>
      <Fill colors={[wash[0], accent.tint]} />
      {!largeText && <VenueLogo venue={venue} size={64} />}
      <Column fill gap="xs">
        <Text variant="section" numberOfLines={2}>
          {venue.name}
        </Text>
        <Row gap="xs">
          <Icon name="location" size={14} ink="accent" />
          <Column fill>
            <Text variant="strongMeta" ink="copy" numberOfLines={1}>
              {venue.city}
            </Text>
          </Column>
          {largeText && mark}
        </Row>
      </Column>
      {!largeText && mark}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingVertical: space.gutter,
  },
});
