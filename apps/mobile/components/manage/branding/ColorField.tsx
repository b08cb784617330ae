import { brandColor, type VenueDetails } from "@banquette/domain/setup/venue/details";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, white } from "@/lib/design/tokens";
import { FormField } from "../../ui/FormField";
import { Icon } from "../../ui/Icon";
import { Column, Row } from "../../ui/Layout";
import { Tappable } from "../../ui/Tappable";

const SWATCHES = [
  ["ember", colors.brand],
  ["gold", "#E5B94E"],
  ["lime", "#B8E62E"],
  ["jade", "#19C39C"],
  ["sky", "#3D9BFF"],
  ["violet", "#9B6BFF"],
  ["rose", "#FF5FA2"],
] as const;

interface Props {
  control: Control<VenueDetails>;
  name: "primaryColor" | "accentColor";
}

export function ColorField({ control, name }: Props) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const { data: chosen } = brandColor.safeParse(field.value);
  const label = t(`branding.${name}.label`);

  return (
    <Column gap="sm">
      <FormField
        control={control}
        name={name}
        kind="code"
        label={label}
        hint={t(`branding.${name}.hint`)}
        leading={<View style={[styles.sample, { backgroundColor: chosen }]} />}
      />
      <Row
        wrap
        justify="space-between"
        style={styles.swatches}
        role="radiogroup"
        aria-label={t("branding.swatches", { label })}
      >
        {SWATCHES.map(([swatch, color]) => (
          <Tappable
            key={swatch}
            role="radio"
            label={t(`branding.swatch.${swatch}`)}
            aria-checked={color === chosen}
            onPress={() => field.onChange(color)}
            style={[styles.swatch, { backgroundColor: color }]}
          >
            {color === chosen && <Icon name="checkmark" color={colors.ink} />}
          </Tappable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  sample: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: white(30),
  },
  // No gap of their own, so that all seven fit across a small phone.
  swatches: { gap: 0, maxWidth: SWATCHES.length * sizes.control },
  swatch: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
});
