import { isRunning, isTonight } from "@banquette/domain/events/schedule";
import type { VenueEvent } from "@banquette/domain/model/event";
import { useTranslation } from "react-i18next";
import { Tag } from "../ui/Tag";

export function EventTimingTag({ event, now }: { event: VenueEvent; now: number }) {
  const { t } = useTranslation();
  if (event.status !== "published" || !isTonight(event, now)) return null;
  return <Tag tone="solid" label={t(isRunning(event, now) ? "events.onNow" : "events.tonight")} />;
}
