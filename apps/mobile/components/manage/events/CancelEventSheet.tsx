import { cancelEvent } from "@banquette/domain/events/cancelEvent";
import { isLive, type Booking } from "@banquette/domain/model/booking";
import type { VenueEvent } from "@banquette/domain/model/event";
import { amountDue } from "@banquette/domain/service/ledger";
import { compact } from "es-toolkit/array/compact";
import { partition } from "es-toolkit/array/partition";
import { sumBy } from "es-toolkit/math/sumBy";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useMoney } from "@/hooks/useFormat";
import type { Loadable } from "@/hooks/useLive";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { NotLoaded } from "../../ui/NotLoaded";
import { Sheet } from "../../ui/Sheet";

interface Props {
  event: VenueEvent;
  bookings: Loadable<Booking[]>;
  onClose: () => void;
}

export function CancelEventSheet({ event, bookings, onClose }: Props) {
  const { t } = useTranslation();
  const money = useMoney();
  const request = useCommand(cancelEvent);
  const title = t("programme.cancel.title", { title: event.title });
  if (!bookings.data) {
    return (
      <Sheet title={title} onClose={onClose}>
        <NotLoaded load={bookings} shape={[44, 56, 56]} />
      </Sheet>
    );
  }

  const live = bookings.data.filter(isLive);
  const [told, untold] = partition(live, ({ guestId }) => guestId !== null);
  const owedCents = sumBy(live, (booking) => Math.max(0, -amountDue(booking)));
  const consequences = compact([
    live.length === 0 && t("programme.cancel.nobody"),
    told.length > 0 && t("programme.cancel.told", { count: told.length }),
    untold.length > 0 && t("programme.cancel.untold", { count: untold.length }),
    owedCents > 0 && t("programme.cancel.deposits", { amount: money.short(owedCents) }),
    t("programme.cancel.final"),
  ]);

  return (
    <ConfirmSheet
      title={title}
      text={consequences.join(" ")}
      confirmLabel={t("programme.cancel.action")}
      dismissLabel={t("programme.cancel.keep")}
      request={request}
      onConfirm={async () => (await request.send({ eventId: event.id }))?.ok && onClose()}
      onClose={onClose}
    />
  );
}
