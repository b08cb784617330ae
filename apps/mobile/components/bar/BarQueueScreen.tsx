import type { Order, OrderStatus } from "@banquette/domain/model/order";
import { barQueue, isReadyToServe } from "@banquette/domain/service/recap";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApp } from "@/hooks/useApp";
import { useVenueTime } from "@/hooks/useFormat";
import { useLive } from "@/hooks/useLive";
import { useNight, useWorkingNight } from "@/hooks/useStaff";
import { useStayAwake } from "@/hooks/useStayAwake";
import { useVenue } from "@/hooks/useVenue";
import { nightOrders } from "@/lib/firebase/queries/night";
import { StaffHeader } from "../staff/StaffHeader";
import { EmptyState } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { List } from "../ui/List";
import { NotLoaded } from "../ui/NotLoaded";
import { Screen } from "../ui/Screen";
import { Segmented } from "../ui/Segmented";
import { Text } from "../ui/Text";
import { BarTicket } from "./BarTicket";

const VIEWS = ["queue", "ready"] as const;
const TICKET_WIDTH = 270;

export function BarQueueScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { toast } = useApp();
  const { shift, act } = useWorkingNight();
  const time = useVenueTime(useVenue().data);
  const load = useLive(nightOrders(shift));
  const orders = useNight((night) => night.orders);
  const [view, setView] = useState<(typeof VIEWS)[number]>("queue");
  // The latest comes first among the ready ones, since that is the one to recall.
  const tickets = {
    queue: barQueue(orders),
    ready: orders.filter(isReadyToServe).sort((a, b) => b.statusChangedAt - a.statusChangedAt),
  };
  useStayAwake();

  async function move({ id, status }: Order, to: OrderStatus) {
    const { result } = await act("setOrderStatus", { orderId: id, from: status, to });
    if (!result.ok) toast.show("caution", t(`refusal.${result.reason}`));
  }

  const hint = (
    <Text variant="meta" ink="copy">
      {t("bar.hint")}
    </Text>
  );
  const header = (
    <>
      <StaffHeader
        action={
          <IconButton
            icon="list"
            label={t("bar.stock")}
            onPress={() => router.push("/staff/stock")}
          />
        }
      />
      <Segmented
        options={VIEWS.map((value) => ({
          value,
          label: t(`bar.${value}.label`) + (load.data ? ` ${tickets[value].length}` : ""),
        }))}
        value={view}
        onChange={setView}
      />
    </>
  );

  return (
    <Screen wide title={t("staff.tabs.bar")} header={header}>
      <List
        header={view === "queue" && tickets.queue.length > 0 ? hint : null}
        items={tickets[view]}
        minItemWidth={TICKET_WIDTH}
        renderItem={(order) => (
          <BarTicket order={order} takenAt={time.time(order.createdAt)} onMove={move} />
        )}
        empty={
          load.data ? (
            <EmptyState
              icon="wine"
              title={t(`bar.${view}.noneTitle`)}
              text={t(`bar.${view}.noneText`)}
            />
          ) : (
            <NotLoaded load={load} shape={[170, 170]} />
          )
        }
      />
    </Screen>
  );
}
