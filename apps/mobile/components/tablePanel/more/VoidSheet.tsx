import type { Order } from "@banquette/domain/model/order";
import { linesTotal } from "@banquette/domain/service/ledger";
import { isVoidable, mayVoid, voidOrder } from "@banquette/domain/till/voidOrder";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useMoney, useVenueTime } from "@/hooks/useFormat";
import { useProfile } from "@/hooks/useProfile";
import { useVenue } from "@/hooks/useVenue";
import { describeOrder, newestFirst } from "../../orders/orderWords";
import { Button } from "../../ui/Button";
import { ChoiceRow, ListRow, RowGroup } from "../../ui/ListRow";
import { Section } from "../../ui/Section";
import { ReasonSheet } from "./ReasonSheet";
import type { TableSheetProps } from "./tableSheet";
import { VoidLine } from "./VoidLine";

export function VoidSheet({ booking, orders, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const money = useMoney();
  const time = useVenueTime(useVenue().data);
  const { data: profile } = useProfile();
  const request = useCommand(voidOrder, onClose);
  const [order, setOrder] = useState<Order>();
  const [quantities, setQuantities] = useState<number[]>([]);
  const sales = newestFirst(orders).filter(isVoidable);
  const lines =
    order?.lines.map((line, index) => ({
      ...line,
      name: line.name || t("orders.kind.shortfall"),
      most: line.qty - line.voidedQty,
      qty: quantities[index] ?? 0,
    })) ?? [];

  function choose(chosen: Order) {
    setOrder(chosen);
    setQuantities(chosen.lines.map((line) => line.qty - line.voidedQty));
  }

  return (
    <ReasonSheet
      title={t("table.void.action")}
      confirmLabel={
        order
          ? t("table.void.confirm", { amount: money.exact(linesTotal(lines)) })
          : t("table.void.choose")
      }
      request={request}
      disabled={!lines.some(({ qty }) => qty > 0)}
      onConfirm={(reason) =>
        order && request.send({ bookingId: booking.id, orderId: order.id, quantities, reason })
      }
      onClose={onClose}
    >
      <Section label={t(order ? "table.void.howMany" : "table.void.which")}>
        <RowGroup>
          {sales.length === 0 && <ListRow title={t("table.void.none")} />}
          {!order &&
            sales.map((sale) => {
              const allowed = !!profile && mayVoid(profile, sale);
              return (
                <ChoiceRow
                  key={sale.id}
                  role="radio"
                  title={describeOrder(sale, t)}
                  detail={
                    allowed
                      ? `${time.time(sale.createdAt)} · ${t(`orders.status.${sale.status}`)}`
                      : t("refusal.needs_manager")
                  }
                  checked={false}
                  disabled={!allowed}
                  onPress={() => choose(sale)}
                />
              );
            })}
          {lines.map(({ name, qty, most }, index) => (
            <VoidLine
              key={index}
              name={name}
              qty={qty}
              most={most}
              onChange={(next) =>
                setQuantities(quantities.map((other, at) => (at === index ? next : other)))
              }
            />
          ))}
        </RowGroup>
        {order && sales.length > 1 && (
          <Button
            variant="text"
            label={t("table.void.another")}
            onPress={() => setOrder(undefined)}
          />
        )}
      </Section>
    </ReasonSheet>
  );
}
