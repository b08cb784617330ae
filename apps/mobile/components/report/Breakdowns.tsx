import type { Booking } from "@banquette/domain/model/booking";
import type { NightReport } from "@banquette/domain/report/nightReport";
import { amountDue, balanceOf } from "@banquette/domain/service/ledger";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMinimumWords, useVenueTime } from "@/hooks/useFormat";
import { useVenue } from "@/hooks/useVenue";
import { space } from "@/lib/design/tokens";
import { describeLine } from "../orders/orderWords";
import { AmountRow } from "../ui/AmountRow";
import { Column } from "../ui/Layout";
import { ProgressBar } from "../ui/ProgressBar";
import { ReportSection } from "./ReportSection";

interface Props {
  report: NightReport;
}

const nameOf = ({ tableLabel, guestName }: Booking) =>
  [tableLabel, guestName].filter(Boolean).join(" · ");

export function TopItems({ report }: Props) {
  const { t } = useTranslation();
  return (
    <ReportSection
      label={t("report.topItems")}
      items={report.items}
      renderItem={(item) => <AmountRow label={describeLine(item)} cents={item.totalCents} />}
    />
  );
}

export function OpenBills({ report }: Props) {
  const { t } = useTranslation();
  return (
    <ReportSection
      label={t("report.openBills")}
      items={report.openBills}
      renderItem={(booking) => (
        <AmountRow
          label={nameOf(booking)}
          detail={t(`checkout.${balanceOf(booking, report)}`)}
          cents={amountDue(booking)}
          ink="caution"
        />
      )}
    />
  );
}

export function SpendByTable({ report }: Props) {
  const { t } = useTranslation();
  const minimumOf = useMinimumWords();
  return (
    <ReportSection
      label={t("report.tables")}
      items={report.tables}
      renderItem={(booking) => (
        <Column gap="xs">
          <AmountRow
            label={nameOf(booking)}
            detail={minimumOf(booking.minSpendCents)}
            cents={booking.spendCents}
          />
          {booking.minSpendCents > 0 && (
            <Column style={styles.progress}>
              <ProgressBar share={booking.spendCents / booking.minSpendCents} />
            </Column>
          )}
        </Column>
      )}
    />
  );
}

export function Corrections({ report }: Props) {
  const { t } = useTranslation();
  const time = useVenueTime(useVenue().data);
  return (
    <ReportSection
      label={t("report.corrections")}
      items={report.corrections}
      renderItem={({ kind, tableLabel, amountCents, createdAt, nickname, reason }) => (
        <AmountRow
          label={`${t(`report.correction.${kind}`)} · ${tableLabel}`}
          detail={`${time.time(createdAt)} · ${nickname} · ${reason}`}
          cents={amountCents}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // Nearer to its own table than to the next one.
  progress: { marginBottom: space.sm },
});
