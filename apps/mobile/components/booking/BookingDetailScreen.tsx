import type { Pass } from "@banquette/domain/booking/pass";
import { isLive } from "@banquette/domain/model/booking";
import { useTranslation } from "react-i18next";
import { AddressRow } from "../events/AddressRow";
import { BackHeader } from "../ui/BackHeader";
import { RowGroup } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { Text } from "../ui/Text";
import { CancelBooking } from "./CancelBooking";
import { EntryCodeText } from "./EntryCodeText";
import { EntryQr } from "./EntryQr";
import { Ticket } from "./Ticket";

export function BookingDetailScreen({ pass }: { pass: Pass }) {
  const { t } = useTranslation();
  const { booking, event, venue } = pass;

  return (
    <Screen
      title={t("bookings.pass")}
      header={<BackHeader title={t("bookings.pass")} parent="/bookings" />}
    >
      <ScrollBody>
        <Ticket pass={pass}>
          {isLive(booking) ? (
            <>
              <EntryQr code={booking.entryCode} size={232} />
              <EntryCodeText code={booking.entryCode} />
            </>
          ) : (
            <Text ink="copy" centred>
              {t(booking.status === "cancelled" ? "bookings.voided" : "bookings.over")}
            </Text>
          )}
        </Ticket>
        {event && venue && (
          <RowGroup>
            <AddressRow event={event} venue={venue} />
          </RowGroup>
        )}
        {event && booking.status === "confirmed" && (
          <CancelBooking booking={booking} event={event} venue={venue} />
        )}
      </ScrollBody>
    </Screen>
  );
}
