import { standingLines, type Bill } from "@banquette/domain/service/ledger";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAct } from "@/hooks/useAct";
import type { Quantities } from "@/hooks/useCart";
import { OrderComposer } from "../orders/OrderComposer";

export function AddOrderScreen({ booking, orders }: Bill) {
  const { t } = useTranslation();
  const { repeat } = useLocalSearchParams<{ repeat?: string }>();
  const request = useAct("placeOrder");
  const earlier = orders.find(({ id }) => id === repeat);
  const quantities = (earlier ? standingLines(earlier) : []).reduce<Quantities>(
    (summed, { menuItemId, qty }) => ({ ...summed, [menuItemId]: (summed[menuItemId] ?? 0) + qty }),
    {},
  );

  return (
    <OrderComposer
      byStaff
      title={t("orders.titleFor", { label: booking.tableLabel })}
      parent={`/staff/table/${booking.id}`}
      venueId={booking.venueId}
      repeating={earlier && { quantities, note: earlier.note }}
      request={request}
      onSend={async (draft) =>
        (await request.send({ ...draft, bookingId: booking.id }))?.ok === true
      }
    />
  );
}
