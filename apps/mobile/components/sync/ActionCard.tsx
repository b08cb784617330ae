import { linesTotal } from "@banquette/domain/service/ledger";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMoney, useVenueTime } from "@/hooks/useFormat";
import { useLive } from "@/hooks/useLive";
import { useStaff } from "@/hooks/useStaff";
import { useVenue } from "@/hooks/useVenue";
import type { Tone } from "@/lib/design/theme";
import { venueMenu } from "@/lib/firebase/queries/catalogue";
import type { OutboxCommand, OutboxType } from "@/lib/outbox/commands";
import { describeLine } from "../orders/orderWords";
import { Card } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";

const ICONS: Record<Exclude<OutboxType, "recordPayment">, IconName> = {
  scanEntry: "enter",
  undoEntry: "arrow-undo",
  recordReentry: "repeat",
  acknowledgeCall: "hand-left",
  placeOrder: "receipt",
  setOrderStatus: "wine",
  chargeShortfall: "trending-up",
};

interface Props {
  command: OutboxCommand;
  tableLabel: string | null;
  by?: string;
  tone: Tone;
  children?: ReactNode;
}

/** A staff action in plain words: what, where and when. */
export function ActionCard({ command, tableLabel, by, tone, children }: Props) {
  const { t } = useTranslation();
  const money = useMoney();
  const time = useVenueTime(useVenue().data);

  const { data: menu } = useLive(venueMenu(useStaff().venueId));

  function title() {
    switch (command.type) {
      case "placeOrder":
        return t("sync.action.placeOrder", { amount: money.exact(linesTotal(command.lines)) });
      case "chargeShortfall":
        return t("sync.action.chargeShortfall", { amount: money.exact(command.amountCents) });
      case "recordPayment":
        return t(`sync.action.${command.method}`, { amount: money.exact(command.amountCents) });
      case "setOrderStatus":
        return t(`sync.action.${command.to}`);
      default:
        return t(`sync.action.${command.type}`);
    }
  }
  /** Enough to enter it again by hand. */
  function particulars() {
    if ("tipCents" in command && command.tipCents > 0)
      return t("sync.tip", { amount: money.exact(command.tipCents) });
    const nameOf = (itemId: string) => menu?.find(({ id }) => id === itemId)?.name ?? "…";
    const lines = "lines" in command ? command.lines : [];
    return lines
      .map(({ qty, menuItemId }) => describeLine({ qty, name: nameOf(menuItemId) }))
      .join("\n");
  }
  const subject = tableLabel
    ? t("plan.table", { label: tableLabel })
    : "code" in command && command.code;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={"method" in command ? command.method : ICONS[command.type]} tone={tone} />
        <Column fill>
          <Text variant="row">{title()}</Text>
          <Text variant="meta" ink="secondary">
            {[subject, by, `${time.day(command.madeAt)}, ${time.time(command.madeAt)}`]
              .filter(Boolean)
              .join(" · ")}
          </Text>
        </Column>
      </Row>
      {particulars() !== "" && (
        <Text variant="strongMeta" ink="copy">
          {particulars()}
        </Text>
      )}
      {children}
    </Card>
  );
}
