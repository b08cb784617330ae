import { cancelCutoff } from "@banquette/domain/booking/cancelBooking";
import type { Booking } from "@banquette/domain/model/booking";
import type { VenueEvent } from "@banquette/domain/model/event";
import type { Table } from "@banquette/domain/model/floor";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useMoney } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import type { useTableBooking } from "@/hooks/useTableBooking";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Fact } from "../ui/Fact";
import { Row } from "../ui/Layout";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { PartyFields } from "./PartyFields";
import type { TableState } from "./TableRow";

interface Props {
  event: VenueEvent;
  table: Table;
  minSpendCents: number;
  state: TableState;
  ownBooking: Booking | undefined;
  booking: ReturnType<typeof useTableBooking>;
}

export function TableSheet({ event, table, minSpendCents, state, ownBooking, booking }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const money = useMoney();
  const now = useNow();
  const { request, form, confirm, choose } = booking;
  // The form stays put if the table goes while it is open, and the server has the last word.
  const [offered] = useState(state === "free" && !ownBooking);
  const justTaken = offered && state === "booked" && !request.sending && !request.error;

  const footer =
    ownBooking && !request.sending ? (
      <>
        <Callout tone="info" text={t("plan.alreadyYours", { label: ownBooking.tableLabel })} />
        <Button
          label={t("bookings.showPass")}
          onPress={() => router.replace(`/booking/${ownBooking.id}`)}
        />
      </>
    ) : offered ? (
      <>
        <Callout text={justTaken && t("refusal.table_taken")} />
        <SubmitButton label={t("plan.confirm")} request={request} onPress={confirm} />
      </>
    ) : (
      <Callout tone="info" text={t("plan.takenTonight")} />
    );

  return (
    <Sheet title={t("plan.table", table)} onClose={() => choose(null)} footer={footer}>
      <Card>
        <Row wrap gap="md" justify="space-between">
          <Fact snug label={t("plan.seatsLabel")} value={table.seats} />
          <Fact snug label={t("plan.categoryLabel")} value={t(`plan.category.${table.category}`)} />
          <Fact
            snug
            label={t("plan.minSpend")}
            value={minSpendCents > 0 ? money.short(minSpendCents) : t("plan.noMinSpend")}
            ink="accent"
          />
        </Row>
      </Card>
      {offered && (
        <>
          <PartyFields control={form.control} seats={table.seats} />
          <Text variant="meta" ink="secondary">
            {t(now <= cancelCutoff(event) ? "plan.terms" : "plan.lateTerms")}
          </Text>
        </>
      )}
    </Sheet>
  );
}
