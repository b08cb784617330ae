import { isEditable } from "@banquette/domain/setup/events/details";
import { publishEvent } from "@banquette/domain/setup/events/publishEvent";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useLive } from "@/hooks/useLive";
import { useNow } from "@/hooks/useNow";
import { nightBookings } from "@/lib/firebase/queries/night";
import type { EventAtVenue } from "../../events/WithEvent";
import { BackHeader } from "../../ui/BackHeader";
import { Callout } from "../../ui/Callout";
import { ListRow, RowGroup } from "../../ui/ListRow";
import { Panes } from "../../ui/Panes";
import { Screen } from "../../ui/Screen";
import { ScrollBody } from "../../ui/ScrollBody";
import { SheetSequence } from "../../ui/Sheet";
import { SubmitButton } from "../../ui/SubmitButton";
import { Actions } from "../Actions";
import { CancelEventSheet } from "./CancelEventSheet";
import { CopyEventSheet } from "./CopyEventSheet";
import { DeleteDraftSheet } from "./DeleteDraftSheet";
import { EventSummary } from "./EventSummary";

export function ManagedEventScreen({ event, venue }: EventAtVenue) {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow();
  const publish = useCommand(publishEvent);
  const [sheet, setSheet] = useState<"copy" | "cancel" | "deleteDraft" | null>(null);
  const eventId = event.id;
  const bookings = useLive(nightBookings({ venueId: venue.id, eventId }));
  const isDraft = event.status === "draft";
  const editable = isEditable(event, now);
  // Deposits are refunded from the report, so a night that never started needs one too.
  const hasReport = event.status === "cancelled" || (!isDraft && now >= event.startsAt);
  const removal = isDraft ? "deleteDraft" : "cancel";
  const close = () => setSheet(null);

  return (
    <Screen
      wide
      title={event.title}
      header={<BackHeader title={t("programme.event")} parent="/manage/events" />}
      footer={
        isDraft && (
          <Actions>
            <SubmitButton
              label={t("programme.publish")}
              request={publish}
              onPress={() => publish.send({ eventId })}
            />
          </Actions>
        )
      }
    >
      <ScrollBody>
        <Panes
          first={<EventSummary event={event} venue={venue} bookings={bookings.data} now={now} />}
          second={
            <>
              <Callout tone="info" text={isDraft && t("programme.draftNote")} />
              <RowGroup>
                {hasReport && (
                  <ListRow
                    icon="stats-chart"
                    title={t("programme.report")}
                    onPress={() => router.push(`/manage/report/${eventId}`)}
                  />
                )}
                {editable && (
                  <>
                    <ListRow
                      icon="create"
                      title={t("programme.edit")}
                      onPress={() => router.push(`/manage/events/${eventId}/edit`)}
                    />
                    <ListRow
                      icon="grid"
                      title={t("eventTables.title")}
                      detail={t("eventTables.hint")}
                      onPress={() => router.push(`/manage/events/${eventId}/tables`)}
                    />
                  </>
                )}
                <ListRow
                  icon="copy"
                  title={t("eventCopies.title")}
                  onPress={() => setSheet("copy")}
                />
              </RowGroup>
              {editable && (
                <RowGroup>
                  <ListRow
                    icon={isDraft ? "trash" : "close-circle"}
                    tone="bad"
                    title={t(`programme.${removal}.action`)}
                    onPress={() => setSheet(removal)}
                  />
                </RowGroup>
              )}
            </>
          }
        />
      </ScrollBody>
      {sheet === "copy" && <CopyEventSheet event={event} venue={venue} onClose={close} />}
      {sheet === "cancel" && (
        <SheetSequence>
          <CancelEventSheet event={event} bookings={bookings} onClose={close} />
        </SheetSequence>
      )}
      {sheet === "deleteDraft" && <DeleteDraftSheet eventId={eventId} onClose={close} />}
    </Screen>
  );
}
