import { paymentMethodSchema, type PaymentMethod } from "@banquette/domain/model/payment";
import { useTranslation } from "react-i18next";
import { Row } from "../ui/Layout";
import { OptionTile } from "../ui/OptionTile";

interface Props {
  /** Whether choosing one takes the whole bill. */
  wording?: "all" | "plain";
  value: PaymentMethod | null;
  onChange: (method: PaymentMethod) => void;
}

export function MethodTiles({ wording = "plain", value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" align="stretch">
      {paymentMethodSchema.options.map((method) => (
        <OptionTile
          key={method}
          icon={method}
          label={t(`checkout.${wording}.${method}`)}
          chosen={method === value}
          onPress={() => onChange(method)}
        />
      ))}
    </Row>
  );
}
