import type { Order } from "@banquette/domain/model/order";
import { isOpenOrder } from "@banquette/domain/service/ledger";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAct } from "@/hooks/useAct";
import { useVenueTime } from "@/hooks/useFormat";
import { useIsPending } from "@/hooks/useOutbox";
import { useVenue } from "@/hooks/useVenue";
import { OrderCard } from "../orders/OrderCard";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { Callout } from "../ui/Callout";

export function StaffOrderCard({ order, repeatable }: { order: Order; repeatable: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();
  const time = useVenueTime(useVenue().data);
  const request = useAct("setOrderStatus");
  const unsent = useIsPending(({ id }) => id === order.id);
  const statusUnsent = useIsPending(
    (command) => "orderId" in command && command.orderId === order.id,
  );
  const isOpen = isOpenOrder(order);
  const canRepeat = repeatable && order.kind === "sale";

  return (
    <OrderCard order={order} time={time.time(order.createdAt)}>
      <Callout
        tone="caution"
        text={
          unsent && isOpen ? t("orders.notAtBar") : (unsent || statusUnsent) && t("sync.pending")
        }
      />
      <Callout text={request.error} />
      {(canRepeat || isOpen) && (
        <ButtonRow>
          {canRepeat && (
            <Button
              variant="secondary"
              icon="repeat"
              label={t("table.repeat")}
              onPress={() =>
                router.push(`/staff/table/${order.bookingId}/order?repeat=${order.id}`)
              }
            />
          )}
          {isOpen && (
            <Button
              variant={order.status === "ready" ? "primary" : "secondary"}
              label={t("table.markServed")}
              onPress={() => request.send({ orderId: order.id, from: order.status, to: "served" })}
            />
          )}
        </ButtonRow>
      )}
    </OrderCard>
  );
}
