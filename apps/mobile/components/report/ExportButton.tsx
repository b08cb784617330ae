import { toCsv } from "@banquette/domain/csv";
import type { NightReport } from "@banquette/domain/report/nightReport";
import { kebabCase } from "es-toolkit/string";
import { useTranslation } from "react-i18next";
import { useMoney, useVenueTime } from "@/hooks/useFormat";
import { useRequest } from "@/hooks/useRequest";
import { useVenue } from "@/hooks/useVenue";
import { shareFile } from "@/lib/device/shareFile";
import { reportRows } from "@/lib/reportRows";
import { SubmitButton } from "../ui/SubmitButton";

export function ExportButton({ report }: { report: NightReport }) {
  const { t } = useTranslation();
  const { decimalMark } = useMoney();
  const time = useVenueTime(useVenue().data);
  const request = useRequest(() =>
    shareFile({
      name: `${kebabCase(`${t("report.title")} ${time.day(report.event.startsAt)}`)}.csv`,
      mimeType: "text/csv",
      content: toCsv(reportRows(report, t, time), decimalMark),
    }).then(
      () => ({ ok: true }) as const,
      () => ({ ok: false, reason: "not_saved" }) as const,
    ),
  );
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
