import { minSpendFor } from "@banquette/domain/booking/bookTable";
import { isBookable } from "@banquette/domain/events/schedule";
import type { Table } from "@banquette/domain/model/floor";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useColumn, useEndClearance } from "@/hooks/useColumn";
import { useVenueTime } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useSeating } from "@/hooks/useSeating";
import { useTableBooking } from "@/hooks/useTableBooking";
import { PINNED_TEXT_SCALE } from "@/lib/design/tokens";
import { EventDetailScreen } from "../events/EventDetailScreen";
import type { EventAtVenue } from "../events/WithEvent";
import { FloorPlan } from "../floorPlan/FloorPlan";
import { BackHeader } from "../ui/BackHeader";
import { Callout } from "../ui/Callout";
import { EmptyState } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { Column } from "../ui/Layout";
import { LeaveGuard } from "../ui/LeaveGuard";
import { List } from "../ui/List";
import { NotLoaded } from "../ui/NotLoaded";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { TableRow } from "./TableRow";
import { TableSheet } from "./TableSheet";
import { useTableWords } from "./useTableWords";

/** A link to the tables of a night that is off or over shows the event, which says so. */
export function FloorPlanScreen(props: EventAtVenue) {
  const bookable = isBookable(props.event, useNow());
  return bookable ? <TablePicker {...props} /> : <EventDetailScreen {...props} />;
}

function TablePicker({ event, venue }: EventAtVenue) {
  const { t } = useTranslation();
  const { factsOf, spoken } = useTableWords(event);
  const time = useVenueTime(venue);
  const planFrame = [useColumn(), { paddingBottom: useEndClearance() }];
  const focused = useIsFocused();
  const { load, ownBooking, isFree, isFull } = useSeating(event);
  const { tables, areas = [] } = load.data ?? {};
  const booking = useTableBooking(event, tables);
  const { table: chosen, choose } = booking;
  const [asList, setAsList] = useState(false);

  const stateOf = (table: Table) =>
    table.id === ownBooking?.tableId ? "yours" : isFree(table) ? "free" : "booked";
  const lookOf = (table: Table) => {
    const state = stateOf(table);
    return state === "yours" || table === chosen ? "chosen" : state;
  };
  const describe = (table: Table) => spoken(table, stateOf(table));

  const subject = ownBooking
    ? t("events.yourTable", { label: ownBooking.tableLabel })
    : event.title;
  const header = (
    <>
      <BackHeader
        title={t("plan.title")}
        parent={`/event/${event.id}`}
        action={
          !!tables?.length && (
            <IconButton
              icon={asList ? "map" : "list"}
              label={t(asList ? "plan.asPlan" : "plan.asList")}
              onPress={() => setAsList(!asList)}
            />
          )
        }
      />
      <Text
        variant="meta"
        ink="secondary"
        centred
        numberOfLines={1}
        maxFontSizeMultiplier={PINNED_TEXT_SCALE}
      >{`${time.day(event.startsAt)} · ${subject}`}</Text>
      <Callout text={!chosen && booking.request.error} />
      <Callout tone="info" text={isFull && !ownBooking && !chosen && t("plan.full")} />
    </>
  );

  return (
    <Screen title={t("plan.title")} header={header}>
      {tables?.length && !asList ? (
        <Column fill style={planFrame}>
          <FloorPlan
            tables={tables}
            areas={areas}
            lookOf={lookOf}
            describe={describe}
            onPressTable={choose}
          />
        </Column>
      ) : (
        <List
          items={tables}
          renderItem={(table) => (
            <TableRow
              table={table}
              look={lookOf(table)}
              state={stateOf(table)}
              facts={factsOf(table)}
              label={describe(table)}
              onPress={choose}
            />
          )}
          empty={
            tables ? (
              <EmptyState icon="grid" title={t("plan.none.title")} text={t("plan.none.text")} />
            ) : (
              <NotLoaded load={load} shape={[480]} />
            )
          }
        />
      )}
      {chosen && focused && (
        <TableSheet
          event={event}
          table={chosen}
          minSpendCents={minSpendFor(event, chosen)}
          state={stateOf(chosen)}
          ownBooking={ownBooking}
          booking={booking}
        />
      )}
      <LeaveGuard dirty={booking.hasUnsentText && focused && !ownBooking} />
    </Screen>
  );
}
