import { nightReport } from "@banquette/domain/report/nightReport";
import { MINUTE } from "@banquette/domain/time";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMoney, useVenueTime } from "@/hooks/useFormat";
import { useNightRecords } from "@/hooks/useNightRecords";
import { useNow } from "@/hooks/useNow";
import { useVenue } from "@/hooks/useVenue";
import { ConflictCard } from "../sync/ConflictCard";
import { Callout } from "../ui/Callout";
import { EmptyState } from "../ui/EmptyState";
import { Column, Row } from "../ui/Layout";
import { NotLoaded } from "../ui/NotLoaded";
import { ScrollBody } from "../ui/ScrollBody";
import { BarChart } from "./BarChart";
import { Corrections, OpenBills, SpendByTable, TopItems } from "./Breakdowns";
import { DrawerCard } from "./DrawerCard";
import { ExportButton } from "./ExportButton";
import { Headline } from "./Headline";
import { LedgerTotals } from "./LedgerTotals";
import { ReportSection } from "./ReportSection";
import { SettleBillsButton } from "./SettleBillsButton";

export function Report({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const money = useMoney();
  const time = useVenueTime(useVenue().data);
  const now = useNow(MINUTE);
  const load = useNightRecords(eventId);
  const event = load.data?.event;
  if (!load.data)
    return (
      <ScrollBody>
        <NotLoaded load={load} shape={[140, 96, 220]} />
      </ScrollBody>
    );
  if (!event)
    return (
      <EmptyState
        icon="compass"
        title={t("shell.notFound.title")}
        text={t("shell.notFound.text")}
      />
    );

  const report = nightReport({ ...load.data, event }, now);
  // An hour that has not come yet would read as an hour when nobody came.
  const hoursSoFar = report.hours.filter(
    (hour) => hour.startsAt <= now || hour.arrivals > 0 || hour.salesCents !== 0,
  );
  const hourly = (measure: "arrivals" | "salesCents") =>
    hoursSoFar.map((hour) => ({
      id: hour.startsAt,
      label: time.time(hour.startsAt),
      value: hour[measure],
    }));

  return (
    <ScrollBody>
      <Callout tone="caution" text={load.status === "offline" && t("report.offline")} />
      <Callout tone="caution" text={report.provisional && t("report.provisional")} />
      <Row wrap gap="gutter" align="flex-start">
        <Column gap="gutter" style={styles.column}>
          <Headline report={report} now={now} />
          <BarChart title={t("report.arrivalsByHour")} bars={hourly("arrivals")} format={String} />
          <BarChart
            title={t("report.salesByHour")}
            bars={hourly("salesCents")}
            format={money.short}
          />
        </Column>
        <Column gap="gutter" style={styles.column}>
          <LedgerTotals totals={report.totals} />
          <OpenBills report={report} />
          {report.openBills.length > 0 && <SettleBillsButton eventId={eventId} />}
          <TopItems report={report} />
        </Column>
        <Column gap="gutter" style={styles.column}>
          <SpendByTable report={report} />
          <Corrections report={report} />
          <ReportSection
            bare
            label={t("report.conflicts")}
            items={report.conflicts}
            renderItem={(conflict) => <ConflictCard conflict={conflict} />}
          />
          <ReportSection
            bare
            label={t("report.cashUps")}
            items={report.drawers}
            renderItem={(drawer) => <DrawerCard eventId={eventId} drawer={drawer} />}
          />
          <ExportButton report={report} />
        </Column>
      </Row>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
