import { obstacleToClosing } from "@banquette/domain/floor/closeBooking";
import { isLive } from "@banquette/domain/model/booking";
import { amountDue, type Bill } from "@banquette/domain/service/ledger";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { newestFirst } from "../orders/orderWords";
import { SpendCard } from "../service/SpendCard";
import { BackHeader } from "../ui/BackHeader";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { EmptyState } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { Screen } from "../ui/Screen";
import { SheetSequence } from "../ui/Sheet";
import { CallCard } from "./CallCard";
import { CloseTableSheet } from "./more/CloseTableSheet";
import { MoreSheet } from "./more/MoreSheet";
import { PartyCard } from "./PartyCard";
import { StaffOrderCard } from "./StaffOrderCard";

export function TablePanelScreen({ booking, orders }: Bill) {
  const { t } = useTranslation();
  const router = useRouter();
  const [sheet, setSheet] = useState<"more" | "close" | null>(null);
  const { id, tableLabel: label } = booking;
  const isSettled = !obstacleToClosing(booking) && booking.spendCents > 0;
  const takesMoney = isLive(booking) || amountDue(booking) > 0;

  const footer = takesMoney && (
    <ButtonRow>
      {isLive(booking) && (
        <Button
          variant="secondary"
          label={t("table.addOrder")}
          onPress={() => router.push(`/staff/table/${id}/order`)}
        />
      )}
      {isSettled ? (
        <Button label={t("table.close.action")} onPress={() => setSheet("close")} />
      ) : (
        <Button
          label={t("checkout.title")}
          onPress={() => router.push(`/staff/table/${id}/checkout`)}
        />
      )}
    </ButtonRow>
  );

  return (
    <Screen
      title={t("plan.table", { label })}
      header={
        <BackHeader
          title={t("plan.table", { label })}
          parent="/staff"
          action={
            <IconButton
              icon="ellipsis-horizontal"
              label={t("table.more")}
              onPress={() => setSheet("more")}
            />
          }
        />
      }
      footer={footer}
    >
      <List
        header={
          <Column gap="md">
            <CallCard booking={booking} />
            <PartyCard booking={booking} />
            <SpendCard booking={booking} />
          </Column>
        }
        items={newestFirst(orders)}
        renderItem={(order) => (
          <StaffOrderCard key={order.id} order={order} repeatable={isLive(booking)} />
        )}
        empty={
          <EmptyState
            icon="receipt"
            title={t(booking.spendCents > 0 ? "table.settledOffline.title" : "orders.none.title")}
            text={t(booking.spendCents > 0 ? "table.settledOffline.text" : "orders.none.text")}
          />
        }
      />
      {sheet === "more" && (
        <MoreSheet booking={booking} orders={orders} onClose={() => setSheet(null)} />
      )}
      {sheet === "close" && (
        <SheetSequence>
          <CloseTableSheet booking={booking} orders={orders} onClose={() => setSheet(null)} />
        </SheetSequence>
      )}
    </Screen>
  );
}
