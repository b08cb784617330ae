import { guestMatcher } from "@banquette/domain/search";
import {
  isReadyToServe,
  recapOf,
  waitingCalls,
  type Seating,
} from "@banquette/domain/service/recap";
import { countBy } from "es-toolkit/array/countBy";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useTables } from "@/hooks/useEvents";
import { allOf, useLive } from "@/hooks/useLive";
import { useNight, useStaff, useWorkingNight } from "@/hooks/useStaff";
import { useStayAwake } from "@/hooks/useStayAwake";
import { useTableAlerts } from "@/hooks/useTableAlerts";
import { nightBookings, nightNotes } from "@/lib/firebase/queries/night";
import { StaffHeader } from "../staff/StaffHeader";
import { EmptyState } from "../ui/EmptyState";
import { Field } from "../ui/Field";
import { IconButton } from "../ui/IconButton";
import { Column } from "../ui/Layout";
import { List } from "../ui/List";
import { NotLoaded } from "../ui/NotLoaded";
import { Screen } from "../ui/Screen";
import { Segmented } from "../ui/Segmented";
import { useLargeText } from "../ui/useLargeText";
import { OldestCallBar } from "./OldestCallBar";
import { OwnTablesSheet } from "./OwnTablesSheet";
import { FreeTableTile, TableTile } from "./TableTile";

const VIEWS = ["room", "mine", "ended"] as const;
const TILE_WIDTH = 156;
const LARGE_TEXT_TILE_WIDTH = 260;

export function RecapScreen() {
  const { t } = useTranslation();
  const { shift } = useWorkingNight();
  const load = allOf({ tables: useTables(shift.venueId), bookings: useLive(nightBookings(shift)) });
  const tables = load.data?.tables ?? [];
  const bookings = useNight((night) => night.bookings);
  const readyOrders = useNight((night) => night.orders).filter(isReadyToServe);
  const notedIds = new Set(useLive(nightNotes(shift)).data?.map((note) => note.bookingId));
  const ownIds = useStore(useStaff().shifts.store, (state) => state.ownTableIds);
  const [view, setView] = useState<(typeof VIEWS)[number]>("room");
  const [typed, setTyped] = useState("");
  const [picking, setPicking] = useState(false);
  const largeText = useLargeText();

  const isOwn = ({ tableId }: { tableId: string }) => ownIds.includes(tableId);
  const watched = ownIds.length > 0 ? bookings.filter(isOwn) : bookings;
  const calls = waitingCalls(watched);
  const readyCounts = countBy(readyOrders, (order) => order.bookingId);
  useTableAlerts(watched, readyOrders);
  useStayAwake();

  const search = useDeferredValue(typed.trim());
  const matches = guestMatcher(search);
  const isFound = ({ booking, label }: Seating) =>
    matches(booking ?? { guestName: "", guestPhone: "", tableLabel: label });
  const { room, ended } = recapOf(tables, bookings);
  const shown = search
    ? [...room, ...ended].filter(isFound)
    : { room, ended, mine: room.filter(isOwn) }[view];
  const emptiness = search ? "search" : view;
  const pick = { label: t("recap.pick"), onPress: () => setPicking(true) };

  // With large text these scroll away with the grid, which would otherwise show half a tile.
  const finders = (
    <Column gap="md">
      <Field kind="search" label={t("staff.searchGuests")} value={typed} onChangeText={setTyped} />
      {!search && (
        <Segmented
          options={VIEWS.map((value) => ({ value, label: t(`recap.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
    </Column>
  );
  const header = (
    <>
      <StaffHeader
        action={
          <IconButton icon="star" variant={ownIds.length > 0 ? "accent" : "plain"} {...pick} />
        }
      />
      {!largeText && finders}
    </>
  );

  return (
    <Screen
      wide
      title={t("staff.tabs.recap")}
      header={header}
      footer={calls.length > 0 && <OldestCallBar calls={calls} />}
    >
      <List
        items={shown}
        header={largeText ? finders : null}
        minItemWidth={largeText ? LARGE_TEXT_TILE_WIDTH : TILE_WIDTH}
        getItemType={({ booking }) => (booking ? "booked" : "free")}
        renderItem={({ id, label, booking }) =>
          booking ? (
            <TableTile
              booking={booking}
              readyCount={readyCounts[id] ?? 0}
              hasStaffNote={notedIds.has(id)}
              hasOldestCall={id === calls[0]?.booking.id}
            />
          ) : (
            <FreeTableTile tableId={id} label={label} />
          )
        }
        empty={
          load.data ? (
            <EmptyState
              icon="grid"
              title={t(`recap.none.${emptiness}.title`)}
              text={t(`recap.none.${emptiness}.text`)}
              action={emptiness === "mine" ? pick : undefined}
            />
          ) : (
            <NotLoaded load={load} shape={[112, 112, 112]} />
          )
        }
      />
      {picking && (
        <OwnTablesSheet tables={tables} ownIds={ownIds} onClose={() => setPicking(false)} />
      )}
    </Screen>
  );
}
