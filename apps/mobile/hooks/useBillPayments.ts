import type { Booking } from "@banquette/domain/model/booking";
import { sortBy } from "es-toolkit/array/sortBy";
import { useTranslation } from "react-i18next";
import { billPayments } from "@/lib/firebase/queries/night";
import { useVenueTime } from "./useFormat";
import { useLive } from "./useLive";
import { useVenue } from "./useVenue";

/** A bill's payments as the server has them, without the mistakes that were reversed. */
export function useBillPayments(booking: Booking) {
  const { t } = useTranslation();
  const time = useVenueTime(useVenue().data);
  const load = useLive(billPayments(booking, booking.id));
  const standing = load.data?.filter((payment) => !payment.reversal);
  const data =
    standing &&
    sortBy(standing, ["createdAt"]).map(
      ({ id, kind, method, amountCents, createdAt, nickname }) => ({
        id,
        cents: amountCents,
        label: `${t(`checkout.kind.${kind}`)} · ${t(`checkout.plain.${method}`)}`,
        detail: `${time.time(createdAt)} · ${nickname}`,
      }),
    );
  return { ...load, data };
}
