import { isLive } from "@banquette/domain/model/booking";
import { amountDue } from "@banquette/domain/service/ledger";
import { keepableDeposit } from "@banquette/domain/till/keepDeposit";
import { compedTotal } from "@banquette/domain/till/reverseComp";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/hooks/useApp";
import { useIsManager } from "@/hooks/useManager";
import { useNight } from "@/hooks/useStaff";
import { useVenue } from "@/hooks/useVenue";
import { SharePassButton } from "../../pass/SharePassButton";
import { Callout } from "../../ui/Callout";
import { ListRow, RowGroup } from "../../ui/ListRow";
import { Sheet } from "../../ui/Sheet";
import { CloseTableSheet } from "./CloseTableSheet";
import { CompSheet } from "./CompSheet";
import { DepositSheet } from "./DepositSheet";
import { KeepDepositSheet } from "./KeepDepositSheet";
import { MoveSheet } from "./MoveSheet";
import { RefundSheet } from "./RefundSheet";
import { ReleaseSheet } from "./ReleaseSheet";
import { ReopenTableSheet } from "./ReopenTableSheet";
import { ResizePartySheet } from "./ResizePartySheet";
import { ReverseCompSheet } from "./ReverseCompSheet";
import { ReversePaymentSheet } from "./ReversePaymentSheet";
import { StaffNoteSheet } from "./StaffNoteSheet";
import type { TableSheetProps } from "./tableSheet";
import { VoidSheet } from "./VoidSheet";

/** The rarer actions on a table. Each is listed only while it makes sense, for who may do it. */
export function MoreSheet(props: TableSheetProps) {
  const { t } = useTranslation();
  const { booking, orders, onClose } = props;
  const manages = useIsManager();
  const online = useOnline();
  const event = useNight((night) => night.event);
  const { data: venue = null } = useVenue();
  const [chosenName, setChosenName] = useState<string | null>(null);
  const live = isLive(booking);
  const expected = booking.status === "confirmed";

  const actions = [
    { name: "note", icon: "create", sheet: StaffNoteSheet, offered: true },
    { name: "resize", icon: "people", sheet: ResizePartySheet, offered: live },
    { name: "move", icon: "swap-horizontal", sheet: MoveSheet, offered: live },
    { name: "deposit", icon: "wallet", sheet: DepositSheet, offered: expected },
    { name: "void", icon: "remove-circle", sheet: VoidSheet, offered: orders.length > 0 },
    { name: "comp", icon: "gift", sheet: CompSheet, offered: manages && booking.spendCents > 0 },
    {
      name: "reverseComp",
      icon: "arrow-undo-circle",
      sheet: ReverseCompSheet,
      offered: manages && compedTotal(orders) > 0,
    },
    {
      name: "keepDeposit",
      icon: "lock-closed",
      sheet: KeepDepositSheet,
      offered: manages && keepableDeposit(booking) > 0,
    },
    {
      name: "refund",
      icon: "cash",
      sheet: RefundSheet,
      offered: manages && amountDue(booking) < 0,
    },
    { name: "reverse", icon: "arrow-undo", sheet: ReversePaymentSheet, offered: manages },
    { name: "release", icon: "person-remove", sheet: ReleaseSheet, offered: expected },
    {
      name: "close",
      icon: "checkmark-done",
      sheet: CloseTableSheet,
      offered: booking.status === "checked_in",
    },
    {
      name: "reopen",
      icon: "refresh",
      sheet: ReopenTableSheet,
      offered: booking.status === "closed",
    },
  ] as const;
  const Chosen = actions.find(({ name }) => name === chosenName)?.sheet;

  return (
    <Sheet title={t("table.more")} onClose={onClose}>
      <Callout tone="caution" text={!online && t("table.needsSignal")} />
      <RowGroup>
        {actions.map(
          ({ name, icon, offered }) =>
            offered && (
              <ListRow
                key={name}
                icon={icon}
                title={t(`table.${name}.action`)}
                onPress={() => setChosenName(name)}
              />
            ),
        )}
      </RowGroup>
      {live && <SharePassButton pass={{ id: booking.id, booking, event, venue }} />}
      {Chosen && <Chosen {...props} />}
    </Sheet>
  );
}
