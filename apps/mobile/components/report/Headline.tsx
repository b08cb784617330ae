import type { NightReport } from "@banquette/domain/report/nightReport";
import { useTranslation } from "react-i18next";
import { useMoney, useVenueTime } from "@/hooks/useFormat";
import { useVenue } from "@/hooks/useVenue";
import { otherYear } from "../manage/events/otherYear";
import { Pair } from "../manage/Pair";
import { Card } from "../ui/Card";
import { Column } from "../ui/Layout";
import { Text } from "../ui/Text";

/** Past this many characters, the largest type would not fit a small phone. */
const LONGEST_FIGURE = 8;

export function Headline({
  report: { event, totals, entered, booked, noShows },
  now,
}: {
  report: NightReport;
  now: number;
}) {
  const { t } = useTranslation();
  const { data: venue } = useVenue();
  const time = useVenueTime(venue);
  const day = time.longDay(event.startsAt) + (venue ? otherYear({ event, venue }, now) : "");
  const net = useMoney().short(totals.netCents);
  return (
    <Column gap="md">
      <Column>
        <Text variant="label" ink="secondary">
          {t("report.net")}
        </Text>
        <Text variant={net.length > LONGEST_FIGURE ? "page" : "figure"} allowFontScaling={false}>
          {net}
        </Text>
        <Text ink="secondary">{`${event.title} · ${day}`}</Text>
      </Column>
      <Pair
        first={<Tile label={t("report.entered")} value={`${entered} / ${booked}`} />}
        second={<Tile label={t("report.noShows")} value={String(noShows)} />}
      />
    </Column>
  );
}

function Tile({ label, value }: { label: string; value: string }) {
  return (
    <Card accessible role="group" aria-label={`${label}, ${value}`} style={{ flexGrow: 1 }}>
      <Text variant="money">{value}</Text>
      <Text variant="label" ink="secondary">
        {label}
      </Text>
    </Card>
  );
}
