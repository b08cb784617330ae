import type { Booking } from "@banquette/domain/model/booking";
import { compact } from "es-toolkit/array/compact";
import { sortBy } from "es-toolkit/array/sortBy";
import { useTranslation } from "react-i18next";
import { billPayments } from "@/lib/firebase/queries/night";
import { useMoney, useVenueTime } from "./useFormat";
import { useLive } from "./useLive";
import { useVenue } from "./useVenue";

/** A bill's payments as the server has them, without the mistakes that were reversed. */
export function useBillPayments(booking: Booking) {
  const { t } = useTranslation();
  const money = useMoney();
  const time = useVenueTime(useVenue().data);
  const load = useLive(billPayments(booking, booking.id));
  const standing = load.data?.filter((payment) => !payment.reversal);
  const data =
    standing &&
    sortBy(standing, ["createdAt"]).map(
      ({ id, kind, method, amountCents, tipCents, createdAt, nickname }) => ({
        id,
        method,
        cents: amountCents,
        label: `${t(`checkout.kind.${kind}`)} · ${t(`checkout.plain.${method}`)}`,
        detail: compact([
          time.time(createdAt),
          nickname,
          tipCents > 0 && t("checkout.plusTip", { amount: money.exact(tipCents) }),
        ]).join(" · "),
      }),
    );
  return { ...load, data };
}
