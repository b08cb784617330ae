import { hasEnded } from "@banquette/domain/events/schedule";
import type { VenueEvent } from "@banquette/domain/model/event";
import { useTranslation } from "react-i18next";
import { EventTimingTag } from "../../events/EventTimingTag";
import { Row } from "../../ui/Layout";
import { Tag } from "../../ui/Tag";

const TONES = { draft: "caution", published: "good", cancelled: "bad", ended: "neutral" } as const;

export function EventStatusTag({ event, now }: { event: VenueEvent; now: number }) {
  const { t } = useTranslation();
  const status = event.status === "published" && hasEnded(event, now) ? "ended" : event.status;
  return (
    <Row wrap gap="xs">
      <Tag tone={TONES[status]} label={t(`programme.status.${status}`)} />
      <EventTimingTag event={event} now={now} />
    </Row>
  );
}
