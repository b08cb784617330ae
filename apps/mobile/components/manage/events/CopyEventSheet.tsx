import {
  copyEvent,
  laterDates,
  MOST_WEEKS_COPIED,
  plannedDates,
} from "@banquette/domain/setup/events/copyEvent";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useApp } from "@/hooks/useApp";
import { useCalendarDay } from "@/hooks/useCalendarDay";
import { useCommand } from "@/hooks/useCommand";
import { useNow } from "@/hooks/useNow";
import { useUpcomingEvents } from "@/hooks/useProgramme";
import { space } from "@/lib/design/tokens";
import type { EventAtVenue } from "../../events/WithEvent";
import { Column, Row } from "../../ui/Layout";
import { ChoiceRow, RowGroup } from "../../ui/ListRow";
import { Sheet } from "../../ui/Sheet";
import { Stepper } from "../../ui/Stepper";
import { SubmitButton } from "../../ui/SubmitButton";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";
import { TitleRow } from "../TitleRow";

export function CopyEventSheet({ event, venue, onClose }: EventAtVenue & { onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useApp();
  const now = useNow();
  const calendarDay = useCalendarDay();
  const request = useCommand(copyEvent);
  const [weeks, setWeeks] = useState(1);
  const [publish, setPublish] = useState(false);
  const dates = laterDates(event, weeks, venue.timezone, now);
  const planned = plannedDates(event, useUpcomingEvents(now).data ?? [], venue.timezone);
  const count = dates.filter((date) => !planned.has(date)).length;

  async function copy() {
    const result = await request.send({ eventId: event.id, weeks, publish });
    if (!result?.ok) return;
    toast.show("good", t("eventCopies.done", { count: result.eventIds.length }));
    onClose();
  }

  return (
    <Sheet
      title={t("eventCopies.title")}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t("eventCopies.action", { count })}
          disabled={count === 0}
          request={request}
          onPress={copy}
        />
      }
    >
      <Text ink="copy">{t("eventCopies.text")}</Text>
      <Row wrap>
        {dates.map((date) =>
          planned.has(date) ? (
            <Tag key={date} label={t("eventCopies.planned", { day: calendarDay(date) })} />
          ) : (
            <Tag key={date} tone="accent" icon="add" label={calendarDay(date)} />
          ),
        )}
      </Row>
      <RowGroup>
        <Column style={styles.weeks}>
          <TitleRow title={t("eventCopies.weeks")}>
            <Stepper
              label={t("eventCopies.weeks")}
              value={weeks}
              min={1}
              max={MOST_WEEKS_COPIED}
              onChange={setWeeks}
            />
          </TitleRow>
        </Column>
        <ChoiceRow
          role="switch"
          title={t("eventCopies.publish")}
          detail={t("eventCopies.publishHint")}
          checked={publish}
          onPress={() => setPublish(!publish)}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  weeks: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
