import type { Table } from "@banquette/domain/model/floor";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useBookedTableIds, useTables } from "@/hooks/useEvents";
import { useVenueTime } from "@/hooks/useFormat";
import { allOf } from "@/hooks/useLive";
import type { EventAtVenue } from "../../events/WithEvent";
import { BackHeader } from "../../ui/BackHeader";
import { EmptyState } from "../../ui/EmptyState";
import { List } from "../../ui/List";
import { NotLoaded } from "../../ui/NotLoaded";
import { Screen } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { TableTermsRow } from "./TableTermsRow";
import { TableTermsSheet } from "./TableTermsSheet";

export function EventTablesScreen({ event, venue }: EventAtVenue) {
  const { t } = useTranslation();
  const router = useRouter();
  const time = useVenueTime(venue);
  const load = allOf({ tables: useTables(venue.id), bookedIds: useBookedTableIds(event) });
  const { tables, bookedIds } = load.data ?? {};
  const [opened, setOpened] = useState<Table | null>(null);
  const isBooked = ({ id }: Table) => bookedIds?.has(id) ?? false;

  return (
    <Screen
      wide
      title={t("eventTables.title")}
      header={<BackHeader title={t("eventTables.title")} parent={`/manage/events/${event.id}`} />}
    >
      <List
        items={tables}
        minItemWidth={340}
        header={
          <Text ink="secondary" centred>
            {event.title} · {time.day(event.startsAt)}
          </Text>
        }
        renderItem={(table) => (
          <TableTermsRow
            event={event}
            table={table}
            booked={isBooked(table)}
            onPress={() => setOpened(table)}
          />
        )}
        empty={
          tables ? (
            <EmptyState
              icon="grid"
              title={t("eventTables.none.title")}
              text={t("eventTables.none.text")}
              action={{
                label: t("manage.floor.title"),
                onPress: () => router.push("/manage/floor"),
              }}
            />
          ) : (
            <NotLoaded load={load} shape={[82, 82, 82, 82]} />
          )
        }
      />
      {opened && tables && (
        <TableTermsSheet
          event={event}
          table={opened}
          booked={isBooked(opened)}
          alike={tables.filter(({ category }) => category === opened.category)}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
