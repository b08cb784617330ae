import { useTranslation } from "react-i18next";
import { useGoBack } from "@/hooks/useGoBack";
import { useNight } from "@/hooks/useStaff";
import { useVenue } from "@/hooks/useVenue";
import { PassFacts } from "../booking/PassFacts";
import { SharePassButton } from "../pass/SharePassButton";
import { BackHeader } from "../ui/BackHeader";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";

export function WalkInBookedScreen({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation();
  const goBack = useGoBack("/staff");
  const booking = useNight((night) => night.bookings.find(({ id }) => id === bookingId));
  const event = useNight((night) => night.event);
  const { data: venue = null } = useVenue();
  const pass = booking && { id: bookingId, booking, event, venue };

  const footer = (
    <>
      {pass && <SharePassButton pass={pass} />}
      <Button label={t("common.done")} onPress={goBack} />
    </>
  );

  return (
    <Screen
      title={t("bookings.confirmed.title")}
      header={<BackHeader parent="/staff" />}
      footer={footer}
    >
      <ScrollBody>
        <EmptyState
          icon="checkmark"
          title={t("bookings.confirmed.title")}
          text={booking?.guestName ?? ""}
        />
        {pass && (
          <Card>
            <PassFacts pass={pass} />
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}
