import { isUpcoming, type Pass } from "@banquette/domain/booking/pass";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useVenueTime } from "@/hooks/useFormat";
import { useLive } from "@/hooks/useLive";
import { useNow } from "@/hooks/useNow";
import { ownOrders } from "@/lib/firebase/queries/account";
import { OrderCard } from "../orders/OrderCard";
import { newestFirst } from "../orders/orderWords";
import { BackHeader } from "../ui/BackHeader";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { NotLoaded } from "../ui/NotLoaded";
import { Screen } from "../ui/Screen";
import { CallWaiterButton } from "./CallWaiterButton";
import { SpendCard } from "./SpendCard";

export function TableServiceScreen({ pass }: { pass: Pass }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, booking, venue } = pass;
  const time = useVenueTime(venue);
  const orders = useLive(booking.guestId ? ownOrders(booking.guestId, id) : null);
  const isSeated = isUpcoming(pass, useNow()) && booking.status === "checked_in";

  return (
    <Screen
      title={t("service.title")}
      header={
        <BackHeader
          title={t("plan.table", { label: booking.tableLabel })}
          parent={`/booking/${id}`}
        />
      }
      footer={
        isSeated && (
          <Button
            variant="secondary"
            icon="wine"
            label={t("service.order")}
            onPress={() => router.push(`/booking/${id}/order`)}
          />
        )
      }
    >
      <List
        header={
          <Column gap="md">
            <Callout tone="info" text={booking.status === "confirmed" && t("service.notYet")} />
            {isSeated && <CallWaiterButton key={booking.lastCall?.id} booking={booking} />}
            <SpendCard booking={booking} />
          </Column>
        }
        items={orders.data && newestFirst(orders.data)}
        renderItem={(order) => <OrderCard order={order} time={time.time(order.createdAt)} />}
        empty={
          orders.data ? (
            <EmptyState
              icon="receipt"
              title={t("orders.none.title")}
              text={t("orders.none.text")}
            />
          ) : (
            <NotLoaded load={orders} shape={[112, 112]} />
          )
        }
      />
    </Screen>
  );
}
