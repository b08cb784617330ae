import { LIMITS } from "@banquette/domain/limits";
import { splitEvenly } from "@banquette/domain/money";
import { likelyCash } from "@banquette/domain/service/banknotes";
import { useTranslation } from "react-i18next";
import type { Checkout } from "@/hooks/useCheckout";
import { useMoney } from "@/hooks/useFormat";
import { Chip } from "../ui/Chip";
import { FormField } from "../ui/FormField";
import { Column, Row } from "../ui/Layout";
import { ListRow, RowGroup } from "../ui/ListRow";
import { Section } from "../ui/Section";
import { Stepper } from "../ui/Stepper";
import { useLargeText } from "../ui/useLargeText";
import { MethodTiles } from "./MethodTiles";

export function PaymentForm({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  const money = useMoney();
  const { control, method, people, dueCents, owedCents, changeCents } = checkout;
  const largeText = useLargeText();
  const Pair = largeText ? Column : Row;
  const shares = splitEvenly(dueCents, people);
  const sharesInWords = [...new Set(shares)]
    .map((cents) => `${shares.filter((share) => share === cents).length} × ${money.exact(cents)}`)
    .join(" + ");

  return (
    <Section label={t("checkout.payment")}>
      <Column gap="md">
        <MethodTiles
          wording={people > 1 ? "plain" : "all"}
          value={method}
          onChange={checkout.chooseMethod}
        />
        {method === "cash" && (
          <>
            <FormField
              control={control}
              name="receivedCents"
              kind="amount"
              label={t("checkout.received")}
              placeholder={t("checkout.exact")}
            />
            {owedCents !== undefined && (
              <Row wrap role="radiogroup">
                {likelyCash(owedCents).map((cents) => (
                  <Chip
                    key={cents}
                    label={money.short(cents)}
                    chosen={cents - owedCents === changeCents}
                    onPress={() => checkout.receive(cents)}
                  />
                ))}
              </Row>
            )}
          </>
        )}
        {method && (
          <Pair gap="sm" align="stretch">
            <Column fill={!largeText}>
              <FormField
                control={control}
                name="amountCents"
                kind="amount"
                label={t("checkout.amount")}
                hint={t("checkout.amountHint")}
              />
            </Column>
            <Column fill={!largeText}>
              <FormField
                control={control}
                name="tipCents"
                kind="amount"
                label={t("checkout.tip")}
              />
            </Column>
          </Pair>
        )}
        <RowGroup>
          <ListRow
            title={t("checkout.split")}
            detail={people > 1 ? sharesInWords : null}
            trailing={
              <Stepper
                label={t("checkout.split")}
                value={people}
                min={1}
                max={LIMITS.seatsPerTable}
                onChange={checkout.splitBetween}
              />
            }
          />
        </RowGroup>
      </Column>
    </Section>
  );
}
