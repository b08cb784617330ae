import type { Pass } from "@banquette/domain/booking/pass";
import { placeOrder } from "@banquette/domain/service/placeOrder";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { OrderComposer } from "../orders/OrderComposer";

export function GuestOrderScreen({ pass: { id, booking } }: { pass: Pass }) {
  const { t } = useTranslation();
  const request = useCommand(placeOrder);
  return (
    <OrderComposer
      title={t("orders.titleFor", { label: booking.tableLabel })}
      parent={`/booking/${id}/service`}
      venueId={booking.venueId}
      request={request}
      onSend={async (draft) => (await request.send({ ...draft, bookingId: id }))?.ok === true}
    />
  );
}
