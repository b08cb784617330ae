import { cancelBooking } from "@banquette/domain/booking/cancelBooking";
import type { Booking } from "@banquette/domain/model/booking";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { ConfirmSheet } from "../ui/ConfirmSheet";

export function CancelBookingSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const request = useCommand(cancelBooking, onClose);
  return (
    <ConfirmSheet
      title={t("bookings.cancel.title")}
      text={t("bookings.cancel.text", { label: booking.tableLabel })}
      confirmLabel={t("bookings.cancel.action")}
      dismissLabel={t("bookings.cancel.keep")}
      request={request}
      onConfirm={() => request.send({ bookingId: booking.id })}
      onClose={onClose}
    />
  );
}
