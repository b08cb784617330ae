import { useTranslation } from "react-i18next";
import { Column, Row } from "../ui/Layout";
import { Stepper } from "../ui/Stepper";
import { Text } from "../ui/Text";

interface Props {
  value: number;
  min?: number;
  seats: number;
  onChange: (partySize: number) => void;
}

export function PartySizeRow({ seats, min = 1, ...stepper }: Props) {
  const { t } = useTranslation();
  return (
    <Row wrap justify="space-between">
      <Column style={{ maxWidth: "100%" }}>
        <Text variant="row">{t("plan.partySize")}</Text>
        <Text variant="meta" ink="secondary">
          {t("plan.upTo", { seats })}
        </Text>
      </Column>
      <Stepper label={t("plan.partySize")} min={min} max={seats} {...stepper} />
    </Row>
  );
}
