import type { Tally } from "@banquette/domain/model/cashUp";
import type { PaymentMethod } from "@banquette/domain/model/payment";
import { differenceIn, expectedIn } from "@banquette/domain/shift/drawer";
import { useTranslation } from "react-i18next";
import { useMoney } from "@/hooks/useFormat";
import { AmountRow } from "../ui/AmountRow";

/** One method of a finished cash-up. */
export function TallyRows({ method, tally }: { method: PaymentMethod; tally: Tally }) {
  const { t } = useTranslation();
  const money = useMoney();
  const difference = differenceIn(tally);
  const detail = t(`cashUp.${method}.detail`, {
    float: money.exact(tally.floatCents),
    expected: money.exact(expectedIn(tally)),
    counted: money.exact(tally.countedCents),
  });
  return (
    <AmountRow
      label={t(`cashUp.${method}.difference`)}
      detail={detail}
      cents={difference}
      ink={difference === 0 ? "good" : "bad"}
    />
  );
}
