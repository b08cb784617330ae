import type { Booking } from "@banquette/domain/model/booking";
import { guestMatcher } from "@banquette/domain/search";
import { useRouter } from "expo-router";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDoor } from "@/hooks/useDoor";
import { useLive } from "@/hooks/useLive";
import { useNight, useWorkingNight } from "@/hooks/useStaff";
import { nightBookings } from "@/lib/firebase/queries/night";
import { BackHeader } from "../ui/BackHeader";
import { EmptyState } from "../ui/EmptyState";
import { Field } from "../ui/Field";
import { IconButton } from "../ui/IconButton";
import { List } from "../ui/List";
import { NotLoaded } from "../ui/NotLoaded";
import { Screen } from "../ui/Screen";
import { Segmented } from "../ui/Segmented";
import { GuestRow, isExpected } from "./GuestRow";
import { VerdictCard } from "./VerdictCard";

const FILTERS = {
  all: () => true,
  expected: isExpected,
  arrived: (booking: Booking) => booking.entriesCount > 0,
};
const nameOrder = new Intl.Collator();

/** For a guest whose phone is dead. */
export function GuestListScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const door = useDoor();
  const load = useLive(nightBookings(useWorkingNight().shift));
  const bookings = useNight((night) => night.bookings);
  const [search, setSearch] = useState("");
  const [filter, setFilter] = useState<keyof typeof FILTERS>("all");
  const found = bookings
    .filter(guestMatcher(useDeferredValue(search)))
    .sort((a, b) => nameOrder.compare(a.guestName, b.guestName));
  const options = (["all", "expected", "arrived"] as const).map((value) => ({
    value,
    label: `${t(`door.filter.${value}`)} ${found.filter(FILTERS[value]).length}`,
  }));

  const header = (
    <>
      <BackHeader
        title={t("door.guestList")}
        parent="/staff"
        action={
          <IconButton
            icon="person-add"
            label={t("walkIn.title")}
            onPress={() => router.push("/staff/book")}
          />
        }
      />
      <Field
        kind="search"
        label={t("staff.searchGuests")}
        value={search}
        onChangeText={setSearch}
      />
      <Segmented options={options} value={filter} onChange={setFilter} />
    </>
  );

  return (
    <Screen
      title={t("door.guestList")}
      header={header}
      footer={door.verdict && <VerdictCard verdict={door.verdict} door={door} />}
    >
      <List
        items={found.filter(FILTERS[filter])}
        renderItem={(booking) => <GuestRow booking={booking} onAdmit={door.admit} />}
        empty={
          load.data ? (
            <EmptyState
              icon="people"
              title={t("staff.noGuests.title")}
              text={t("staff.noGuests.text")}
            />
          ) : (
            <NotLoaded load={load} shape={[76, 76, 76, 76]} />
          )
        }
      />
    </Screen>
  );
}
