import { isLive, type Booking } from "@banquette/domain/model/booking";
import { leftToMinimum } from "@banquette/domain/service/ledger";
import { waiveShortfall } from "@banquette/domain/till/waiveShortfall";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAct } from "@/hooks/useAct";
import { useCommand } from "@/hooks/useCommand";
import { useMoney } from "@/hooks/useFormat";
import { useIsManager } from "@/hooks/useManager";
import { useTheme } from "@/hooks/useTheme";
import { ReasonSheet } from "../tablePanel/more/ReasonSheet";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

/** Comes before the payment, so that nobody charges a card twice for one last bill. */
export function ShortfallCard({ booking, onAdd }: { booking: Booking; onAdd: () => void }) {
  const { t } = useTranslation();
  const { caution } = useTheme();
  const manages = useIsManager();
  const [sheet, setSheet] = useState<"add" | "waive" | null>(null);
  const close = () => setSheet(null);
  const charge = useAct("chargeShortfall");
  const waive = useCommand(waiveShortfall, close);
  const amountCents = leftToMinimum(booking);
  const amount = useMoney().exact(amountCents);
  const bookingId = booking.id;
  if (amountCents === 0 || !isLive(booking)) return null;

  function add() {
    close();
    onAdd();
    return charge.send({ bookingId, amountCents });
  }

  return (
    <Card style={{ backgroundColor: caution.tint }}>
      <Column>
        <Text variant="row" ink="caution">
          {t("shortfall.title", { amount })}
        </Text>
        <Text variant="meta" ink="copy">
          {t(manages ? "shortfall.managerText" : "shortfall.text")}
        </Text>
      </Column>
      <Callout text={charge.error} />
      <ButtonRow>
        <Button variant="secondary" label={t("shortfall.add")} onPress={() => setSheet("add")} />
        {manages && (
          <Button
            variant="secondary"
            label={t("shortfall.waive")}
            onPress={() => setSheet("waive")}
          />
        )}
      </ButtonRow>
      {sheet === "add" && (
        <ConfirmSheet
          variant="primary"
          title={t("shortfall.add")}
          text={t("shortfall.addText")}
          confirmLabel={t("shortfall.confirmAdd", { amount })}
          onConfirm={add}
          onClose={close}
        />
      )}
      {sheet === "waive" && (
        <ReasonSheet
          title={t("shortfall.waiveTitle")}
          confirmLabel={t("shortfall.confirmWaive", { amount })}
          request={waive}
          onConfirm={(reason) => waive.send({ bookingId, reason })}
          onClose={close}
        />
      )}
    </Card>
  );
}
