import type { Booking } from "@banquette/domain/model/booking";
import { sortBy } from "es-toolkit/array/sortBy";
import { useTranslation } from "react-i18next";
import { useLive } from "@/hooks/useLive";
import { useIsPending } from "@/hooks/useOutbox";
import { COMPACT_TEXT_SCALE } from "@/lib/design/tokens";
import { openDialler } from "@/lib/device/links";
import { nightNotes } from "@/lib/firebase/queries/night";
import { BookingStatusTag } from "../booking/BookingStatusTag";
import { Card } from "../ui/Card";
import { Fact } from "../ui/Fact";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

export function PartyCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { id, guestName, guestPhone, entriesCount, partySize, request } = booking;
  const notes = useLive(nightNotes(booking)).data?.filter((note) => note.bookingId === id) ?? [];
  const paymentPending = useIsPending(
    (command) => command.type === "recordPayment" && command.bookingId === id,
  );

  return (
    <Card>
      <Row align="flex-start">
        <Column fill>
          <Text variant="section" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
            {guestName}
          </Text>
          {guestPhone !== "" && (
            <Text variant="meta" ink="secondary">
              {guestPhone}
            </Text>
          )}
        </Column>
        {guestPhone !== "" && (
          <IconButton
            icon="call"
            label={t("bookings.cancel.call", { phone: guestPhone })}
            onPress={() => openDialler(guestPhone)}
          />
        )}
      </Row>
      <Row wrap gap="xs">
        {booking.noShow ? (
          <Tag tone="bad" label={t("table.noShow")} />
        ) : (
          <BookingStatusTag status={booking.status} />
        )}
        <Tag icon="people" label={t("table.arrived", { entriesCount, partySize })} />
        {paymentPending && (
          <Tag tone="caution" icon="cloud-upload" label={t("table.paymentPending")} />
        )}
      </Row>
      {request !== "" && (
        <Row>
          <Fact label={t("bookings.request")} value={request} ink="info" />
        </Row>
      )}
      {sortBy(notes, ["createdAt"]).map(({ id, nickname, text }) => (
        <Row key={id}>
          <Fact label={t("table.noteBy", { nickname })} value={text} />
        </Row>
      ))}
    </Card>
  );
}
