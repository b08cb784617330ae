import type { NightReport } from "@banquette/domain/report/nightReport";
import { useTranslation } from "react-i18next";
import { AmountRow } from "../ui/AmountRow";
import { Card } from "../ui/Card";
import { Section } from "../ui/Section";

export function LedgerTotals({ totals }: Pick<NightReport, "totals">) {
  const { t } = useTranslation();
  return (["charged", "settled", "tips"] as const).map((side) => (
    <Section key={side} label={t(`report.${side}`)}>
      <Card>
        {totals[side].map(({ id, cents }) => (
          <AmountRow key={id} label={t(`report.line.${id}`)} cents={cents} />
        ))}
        {side === "charged" && <AmountRow total label={t("report.net")} cents={totals.netCents} />}
      </Card>
    </Section>
  ));
}
