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
import { useLargeText } from "../ui/useLargeText";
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
  const [dismissed, setDismissed] = useState(door.verdict);
  const largeText = useLargeText();

  const verdict = door.verdict !== dismissed && door.verdict;
  const found = bookings
    .filter(guestMatcher(useDeferredValue(search)))
    .sort((a, b) => nameOrder.compare(a.guestName, b.guestName));
  const options = (["all", "expected", "arrived"] as const).map((value) => ({
    value,
    label: t(`door.filter.${value}`) + (load.data ? ` ${found.filter(FILTERS[value]).length}` : ""),
  }));

  const newBooking = { label: t("walkIn.title"), onPress: () => router.push("/staff/book") };
  const emptiness = bookings.length === 0 ? "noBookings" : "noGuests";

  // Above a keyboard, the last party's verdict would cover the next one's row.
  function searchFor(typed: string) {
    setSearch(typed);
    if (door.verdict?.kind !== "undecided") setDismissed(door.verdict);
  }

  const filters = <Segmented options={options} value={filter} onChange={setFilter} />;
  const header = (
    <>
      <BackHeader
        title={t("door.guestList")}
        parent="/staff"
        action={<IconButton icon="person-add" {...newBooking} />}
      />
      <Field
        kind="search"
        label={t("staff.searchGuests")}
        value={search}
        onChangeText={searchFor}
      />
      {!largeText && filters}
    </>
  );

  return (
    <Screen
      title={t("door.guestList")}
      header={header}
      footer={verdict && <VerdictCard verdict={verdict} door={door} />}
    >
      <List
        header={largeText ? filters : null}
        items={found.filter(FILTERS[filter])}
        renderItem={(booking) => (
          <GuestRow booking={booking} stacked={largeText} onAdmit={door.admit} />
        )}
        empty={
          load.data ? (
            <EmptyState
              icon="people"
              title={t(`staff.${emptiness}.title`)}
              text={t(`staff.${emptiness}.text`)}
              action={
                found.length === 0 ? { ...newBooking, label: t("staff.bookThem") } : undefined
              }
            />
          ) : (
            <NotLoaded load={load} shape={[76, 76, 76, 76]} />
          )
        }
      />
    </Screen>
  );
}
