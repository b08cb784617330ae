import type { Booking } from "@banquette/domain/model/booking";
import type { Order } from "@banquette/domain/model/order";
import { waitingCalls } from "@banquette/domain/service/recap";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { haptics } from "@/lib/device/haptics";
import { useApp } from "./useApp";

/** Vibrates and says so, once, for each call and each ready order among those given. */
export function useTableAlerts(bookings: Booking[], readyOrders: Order[]) {
  const { t } = useTranslation();
  const { toast } = useApp();
  const known = useRef(new Set<string>());

  useEffect(() => {
    const watched = new Set(bookings.map(({ id }) => id));
    const alerts = [
      ...waitingCalls(bookings).map(({ id, booking }) => ({
        id,
        text: t("recap.isCalling", { label: booking.tableLabel }),
      })),
      ...readyOrders
        .filter(({ bookingId }) => watched.has(bookingId))
        .map(({ id, tableLabel }) => ({ id, text: t("recap.isReady", { label: tableLabel }) })),
    ];
    const fresh = alerts.find(({ id }) => !known.current.has(id));
    known.current = new Set(alerts.map(({ id }) => id));
    if (!fresh) return;
    haptics.summon();
    toast.show("caution", fresh.text);
  }, [bookings, readyOrders, t, toast]);
}
