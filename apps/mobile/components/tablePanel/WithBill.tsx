import type { Bill } from "@banquette/domain/service/ledger";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";
import { useShallow } from "zustand/shallow";
import { useIsOverdue } from "@/hooks/useIsOverdue";
import { useLive } from "@/hooks/useLive";
import { useNight, useWorkingNight } from "@/hooks/useStaff";
import { nightBookings } from "@/lib/firebase/queries/night";
import { LoadingScreen } from "../shell/LoadingScreen";
import { NotFoundScreen } from "../shell/NotFoundScreen";

/** Hands a screen the route's booking and its orders, with this phone's pending actions applied. */
export function WithBill({ screen: BillScreen }: { screen: ComponentType<Bill> }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const load = useLive(nightBookings(useWorkingNight().shift));
  const booking = useNight((night) => night.bookings.find((other) => other.id === id));
  const orders = useNight(
    useShallow((night) => night.orders.filter((order) => order.bookingId === id)),
  );
  const isGone = useIsOverdue(!booking) && load.status === "live";

  if (booking) return <BillScreen booking={booking} orders={orders} />;
  return isGone ? (
    <NotFoundScreen />
  ) : (
    <LoadingScreen parent="/staff" load={load} shape={[96, 120, 160]} />
  );
}
