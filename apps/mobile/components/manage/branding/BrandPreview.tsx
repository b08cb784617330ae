import type { Venue } from "@banquette/domain/model/venue";
import { brandColor } from "@banquette/domain/setup/venue/details";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { colors, radii, sizes, space } from "@/lib/design/tokens";
import { TableShape } from "../../floorPlan/TableShape";
import { Card } from "../../ui/Card";
import { Fill } from "../../ui/Fill";
import { Column, Row } from "../../ui/Layout";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";
import { VenueTheme } from "../../ui/VenueTheme";
import { VenueLogo } from "../../venues/VenueLogo";

/** A colour that is half typed shows as the saved one. */
export function BrandPreview({ typed, saved }: { typed: Venue; saved: Venue }) {
  const { t } = useTranslation();
  const brand = {
    primaryColor: brandColor.catch(saved.primaryColor).parse(typed.primaryColor),
    accentColor: brandColor.catch(saved.accentColor).parse(typed.accentColor),
  };
  return (
    <Section label={t("branding.preview")}>
      <VenueTheme venue={brand}>
        <Sample venue={typed} />
      </VenueTheme>
    </Section>
  );
}

function Sample({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const { primaryFill, accentFill, wash } = useTheme();
  return (
    <Card role="img" aria-label={t("branding.preview")} style={styles.sample}>
      <Row gap="md" style={styles.band}>
        <Fill colors={primaryFill.gradient} />
        <VenueLogo venue={venue} size={48} />
        <Column fill>
          <Text variant="section" color={primaryFill.text} numberOfLines={1}>
            {venue.name}
          </Text>
          <Text variant="strongMeta" color={primaryFill.text} numberOfLines={1}>
            {venue.city}
          </Text>
        </Column>
      </Row>
      <Row style={styles.band}>
        <Fill colors={wash} direction="down" />
        <TableShape table={{ label: "V1", seats: 6, category: "vip" }} look="free" size={64} />
        <TableShape
          table={{ label: "T2", seats: 4, category: "standard" }}
          look="booked"
          size={64}
        />
        <Column fill justify="center" style={styles.button}>
          <Fill colors={accentFill.gradient} />
          <Text variant="strongMeta" color={accentFill.text} centred>
            {t("events.book")}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  sample: { padding: 0, gap: 0, borderColor: colors.outline, backgroundColor: colors.ground },
  band: { padding: space.lg },
  button: {
    minHeight: sizes.control,
    marginLeft: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    overflow: "hidden",
  },
});
