import { isUpcoming, type Pass } from "@banquette/domain/booking/pass";
import { isLive } from "@banquette/domain/model/booking";
import { useTranslation } from "react-i18next";
import { useApp } from "@/hooks/useApp";
import { useNow } from "@/hooks/useNow";
import { space } from "@/lib/design/tokens";
import { AddressRow } from "../events/AddressRow";
import { AddToWalletButton } from "../pass/AddToWalletButton";
import { EnlargeableQr } from "../pass/EnlargeableQr";
import { PassActions } from "../pass/PassActions";
import { ReminderHint } from "../pass/ReminderHint";
import { TableServiceLink } from "../service/TableServiceLink";
import { BackHeader } from "../ui/BackHeader";
import { RowGroup } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { Text } from "../ui/Text";
import { CancelBooking } from "./CancelBooking";
import { EntryCodeText } from "./EntryCodeText";
import { Ticket } from "./Ticket";

export function BookingDetailScreen({ pass }: { pass: Pass }) {
  const { t } = useTranslation();
  const { booking, event, venue } = pass;
  const { wallet } = useApp().services;
  const upcoming = isUpcoming(pass, useNow());

  return (
    <Screen
      title={t("bookings.pass")}
      header={<BackHeader title={t("bookings.pass")} parent="/bookings" />}
    >
      <ScrollBody>
        <TableServiceLink booking={booking} />
        <Ticket pass={pass} actions={upcoming && <PassActions pass={pass} />}>
          {isLive(booking) ? (
            <>
              <EnlargeableQr booking={booking} />
              <EntryCodeText code={booking.entryCode} />
            </>
          ) : (
            <Text ink="copy" centred style={{ padding: space.md }}>
              {t(booking.status === "cancelled" ? "bookings.voided" : "bookings.over")}
            </Text>
          )}
        </Ticket>
        <ReminderHint />
        {upcoming && wallet && <AddToWalletButton wallet={wallet} bookingId={booking.id} />}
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
