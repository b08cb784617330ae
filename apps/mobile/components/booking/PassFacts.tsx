import type { Pass } from "@banquette/domain/booking/pass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMoney, useVenueTime } from "@/hooks/useFormat";
import { Fact } from "../ui/Fact";
import { Column, Row } from "../ui/Layout";
import { useLargeText } from "../ui/useLargeText";

export function PassFacts({ pass: { booking, event, venue } }: { pass: Pass }) {
  const { t } = useTranslation();
  const money = useMoney();
  const time = useVenueTime(venue);
  const { entriesCount: arrived, partySize } = booking;
  return (
    <Column gap="lg">
      {event && (
        <FactPair>
          <Fact label={t("bookings.date")} value={time.day(event.startsAt)} />
          <Fact
            label={t(venue ? "bookings.hours" : "bookings.ownHours")}
            value={time.hours(event)}
          />
        </FactPair>
      )}
      <FactPair>
        <Fact
          label={t("bookings.table")}
          value={`${booking.tableLabel} · ${t("bookings.people", { count: partySize })}`}
        />
        <Fact
          label={t("plan.minSpend")}
          value={
            booking.minSpendCents > 0 ? money.short(booking.minSpendCents) : t("plan.noMinSpend")
          }
        />
      </FactPair>
      {arrived > 0 && (
        <Row>
          <Fact
            label={t("pass.party.title")}
            value={t("pass.arrived", { arrived, partySize })}
            ink="good"
          />
        </Row>
      )}
      {booking.request !== "" && (
        <Row>
          <Fact prose label={t("bookings.request")} value={booking.request} />
        </Row>
      )}
    </Column>
  );
}

function FactPair({ children: [first, second] }: { children: [ReactNode, ReactNode] }) {
  return useLargeText() ? (
    <>
      <Row>{first}</Row>
      <Row>{second}</Row>
    </>
  ) : (
    <Row align="flex-start">
      {first}
      {second}
    </Row>
  );
}
