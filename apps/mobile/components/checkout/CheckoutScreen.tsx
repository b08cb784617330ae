import { chargeOf, type Bill } from "@banquette/domain/service/ledger";
import { sortBy } from "es-toolkit/array/sortBy";
import { useTranslation } from "react-i18next";
import { useBillPayments } from "@/hooks/useBillPayments";
import { useCheckout } from "@/hooks/useCheckout";
import { describeOrder } from "../orders/orderWords";
import { SyncButton } from "../sync/SyncButton";
import { AmountRow } from "../ui/AmountRow";
import { BackHeader } from "../ui/BackHeader";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { LeaveGuard } from "../ui/LeaveGuard";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { Section } from "../ui/Section";
import { CheckoutFooter } from "./CheckoutFooter";
import { PaymentForm } from "./PaymentForm";
import { ShortfallCard } from "./ShortfallCard";

export function CheckoutScreen({ booking, orders }: Bill) {
  const { t } = useTranslation();
  const checkout = useCheckout(booking);
  const { data: payments = [] } = useBillPayments(booking);
  const unpaid = sortBy(
    orders.filter((order) => !order.paid),
    ["sequence"],
  );
  const title = t("checkout.titleFor", { label: booking.tableLabel });

  return (
    <Screen
      title={title}
      header={
        <BackHeader title={title} parent={`/staff/table/${booking.id}`} action={<SyncButton />} />
      }
      footer={<CheckoutFooter checkout={checkout} />}
    >
      <ScrollBody>
        <ShortfallCard booking={booking} onAdd={checkout.dropFilledAmount} />
        {checkout.takesPayment ? (
          <PaymentForm checkout={checkout} />
        ) : (
          <Callout tone="good" text={t("checkout.nothingDue")} />
        )}
        {unpaid.length > 0 && (
          <Section label={t("checkout.unpaid")}>
            <Card>
              {unpaid.map((order) => (
                <AmountRow key={order.id} label={describeOrder(order, t)} cents={chargeOf(order)} />
              ))}
            </Card>
          </Section>
        )}
        <Section label={t("checkout.wholeBill")}>
          <Card>
            <AmountRow label={t("service.spend")} cents={booking.spendCents} />
            <AmountRow label={t("checkout.alreadyPaid")} cents={booking.paidCents} />
            {payments.map(({ id, label, detail, cents }) => (
              <AmountRow key={id} ink="secondary" label={label} detail={detail} cents={cents} />
            ))}
          </Card>
        </Section>
      </ScrollBody>
      <LeaveGuard dirty={checkout.isUnderWay} />
    </Screen>
  );
}
