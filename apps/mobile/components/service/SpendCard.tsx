import type { Booking } from "@banquette/domain/model/booking";
import { amountDue, balanceOf, leftToMinimum } from "@banquette/domain/service/ledger";
import { useTranslation } from "react-i18next";
import { useMoney } from "@/hooks/useFormat";
import { AmountRow } from "../ui/AmountRow";
import { Card } from "../ui/Card";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

export function SpendCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const money = useMoney();
  const left = leftToMinimum(booking);
  const balance = balanceOf(booking);
  const amounts = { left: money.short(left), minimum: money.short(booking.minSpendCents) };

  return (
    <Card>
      <AmountRow total label={t("service.spend")} cents={booking.spendCents} />
      {booking.minSpendCents > 0 && booking.status !== "cancelled" && (
        <>
          <ProgressBar share={1 - left / booking.minSpendCents} />
          <Text variant="meta" ink={left > 0 ? "secondary" : "good"}>
            {t(left > 0 ? "service.leftToMinimum" : "service.minimumMet", amounts)}
          </Text>
        </>
      )}
      {booking.paidCents !== 0 && (
        <>
          <AmountRow label={t("checkout.alreadyPaid")} cents={booking.paidCents} />
          <AmountRow
            label={t(`checkout.${balance}`)}
            cents={Math.abs(amountDue(booking))}
            ink={balance === "owedBack" ? "caution" : "text"}
          />
        </>
      )}
    </Card>
  );
}
