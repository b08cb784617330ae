import { paymentMethodSchema } from "@banquette/domain/model/payment";
import type { NightReport } from "@banquette/domain/report/nightReport";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CashUpSheet } from "../cashUp/CashUpSheet";
import { TallyRows } from "../cashUp/TallyRows";
import { TitleRow } from "../manage/TitleRow";
import { AmountRow } from "../ui/AmountRow";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Tag } from "../ui/Tag";

const METHODS = paymentMethodSchema.options;

/** One person's drawer. A manager can count it for someone who left without ending their shift. */
export function DrawerCard({
  eventId,
  drawer,
}: {
  eventId: string;
  drawer: NightReport["drawers"][number];
}) {
  const { t } = useTranslation();
  const [counting, setCounting] = useState(false);
  const { id, nickname, onShift, cashUps, uncounted } = drawer;
  const open = METHODS.filter((method) => uncounted[method] !== 0);
  const action = t("report.countFor", { nickname });

  return (
    <Card role="article">
      <TitleRow title={nickname}>
        <Tag
          tone={onShift ? "caution" : "good"}
          label={t(onShift ? "report.onShift" : "cashUp.ended")}
        />
      </TitleRow>
      {cashUps.flatMap((cashUp) =>
        METHODS.map((method) => (
          <TallyRows key={cashUp.id + method} method={method} tally={cashUp[method]} />
        )),
      )}
      {open.map((method) => (
        <AmountRow key={method} label={t(`cashUp.${method}.uncounted`)} cents={uncounted[method]} />
      ))}
      {(onShift || open.length > 0) && (
        <Button
          variant="secondary"
          label={t("report.count")}
          spokenLabel={action}
          onPress={() => setCounting(true)}
        />
      )}
      {counting && (
        <CashUpSheet
          title={action}
          eventId={eventId}
          staffId={id}
          taken={uncounted}
          onClose={() => setCounting(false)}
        />
      )}
    </Card>
  );
}
