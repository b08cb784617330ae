import { useTranslation } from "react-i18next";
import type { Checkout } from "@/hooks/useCheckout";
import { useMoney } from "@/hooks/useFormat";
import { AmountRow } from "../ui/AmountRow";
import { Row } from "../ui/Layout";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { useLargeText } from "../ui/useLargeText";
import { useShortScreen } from "../ui/useShortScreen";

/** Past this many characters, the largest type would not fit a small phone. */
const LONGEST_FIGURE = 7;

export function CheckoutFooter({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { method, dueCents, owedCents, changeCents, mayInsist, request, confirm } = checkout;
  const shortScreen = useShortScreen();
  const largeText = useLargeText();
  const isShort = changeCents !== null && changeCents < 0;
  const change = money.exact(Math.abs(changeCents ?? 0));
  const isTight = shortScreen || largeText || change.length > LONGEST_FIGURE;
  const changeLabel = t(isShort ? "checkout.short" : "checkout.change");

  return (
    <>
      {/* The button names the amount too, and three rows of large text would hide the form. */}
      {!(largeText && changeCents !== null) && (
        <AmountRow total label={t(`checkout.${checkout.balance}`)} cents={Math.abs(dueCents)} />
      )}
      {changeCents !== null && (
        <Row role="status" aria-label={`${changeLabel}, ${change}`} justify="space-between" wrap>
          <Text variant="row">{changeLabel}</Text>
          <Text
            variant={isTight ? "page" : "figure"}
            ink={isShort ? "bad" : "good"}
            allowFontScaling={false}
          >
            {change}
          </Text>
        </Row>
      )}
      <SubmitButton
        label={
          method && owedCents
            ? t(`checkout.confirm.${mayInsist ? "anyway" : method}`, {
                amount: money.exact(owedCents),
              })
            : t("checkout.confirm.plain")
        }
        request={mayInsist ? { ...request, error: t("checkout.insist") } : request}
        disabled={!method || isShort || !checkout.takesPayment}
        onPress={confirm}
      />
    </>
  );
}
