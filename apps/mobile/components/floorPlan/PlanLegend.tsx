import { tableCategorySchema, type TableCategory } from "@banquette/domain/model/floor";
import { useTranslation } from "react-i18next";
import { PINNED_TEXT_SCALE } from "@/lib/design/tokens";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { TableShape, type TableLook } from "./TableShape";

export function PlanLegend() {
  const { t } = useTranslation();
  return (
    <Column>
      <Row wrap>
        <Key look="free" label={t("plan.free")} />
        <Key look="booked" label={t("plan.booked")} />
      </Row>
      <Row wrap>
        {tableCategorySchema.options.map((category) => (
          <Key
            key={category}
            look="chosen"
            category={category}
            label={t(`plan.category.${category}`)}
          />
        ))}
      </Row>
    </Column>
  );
}

function Key({
  look,
  category = "standard",
  label,
}: {
  look: TableLook;
  category?: TableCategory;
  label: string;
}) {
  return (
    <Row style={{ gap: 0 }}>
      <TableShape table={{ label: "", seats: 0, category }} look={look} size={20} />
      <Text variant="meta" ink="secondary" maxFontSizeMultiplier={PINNED_TEXT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}
