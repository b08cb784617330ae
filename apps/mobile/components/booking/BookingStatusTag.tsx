import type { Booking } from "@banquette/domain/model/booking";
import { useTranslation } from "react-i18next";
import { Tag } from "../ui/Tag";

const TONES = {
  confirmed: "good",
  checked_in: "info",
  closed: "neutral",
  cancelled: "bad",
} as const;

export function BookingStatusTag({ status }: Pick<Booking, "status">) {
  const { t } = useTranslation();
  return <Tag tone={TONES[status]} label={t(`bookings.status.${status}`)} />;
}
