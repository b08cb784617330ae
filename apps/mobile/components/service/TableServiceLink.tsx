import type { Booking } from "@banquette/domain/model/booking";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";

/** The way to the table once the party is in, and to the bill whenever there is one. */
export function TableServiceLink({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const router = useRouter();
  const open = () => router.push(`/booking/${booking.id}/service`);
  if (booking.status === "checked_in")
    return <Button icon="wine" label={t("service.title")} onPress={open} />;
  const hasBill = booking.spendCents !== 0 || booking.paidCents !== 0;
  return (
    hasBill && (
      <Button variant="secondary" icon="receipt" label={t("service.bill")} onPress={open} />
    )
  );
}
