import { toCsv } from "@banquette/domain/csv";
import type { NightReport } from "@banquette/domain/report/nightReport";
import { kebabCase } from "es-toolkit/string/kebabCase";
import { useTranslation } from "react-i18next";
import { useMoney, useVenueTime } from "@/hooks/useFormat";
import { useShareFile } from "@/hooks/useShareFile";
import { useVenue } from "@/hooks/useVenue";
import { reportRows } from "@/lib/reportRows";
import { SubmitButton } from "../ui/SubmitButton";

export function ExportButton({ report }: { report: NightReport }) {
  const { t } = useTranslation();
  const { decimalMark } = useMoney();
  const time = useVenueTime(useVenue().data);
  const request = useShareFile(() => ({
    name: `${kebabCase(`${t("report.title")} ${time.day(report.event.startsAt)}`)}.csv`,
    mimeType: "text/csv",
    content: toCsv(reportRows(report, t, time), decimalMark),
  }));
  return (
    <SubmitButton
      variant="secondary"
      icon="download"
      label={t("report.export")}
      request={request}
      onPress={request.send}
    />
  );
}
