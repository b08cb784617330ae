import type { Table } from "@banquette/domain/model/floor";
import { typedOptionalAmount } from "@banquette/domain/service/typedPayment";
import {
  editEventTables,
  sameChangeFor,
  termsOf,
} from "@banquette/domain/setup/events/editEventTables";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useCommand } from "@/hooks/useCommand";
import { useMoney } from "@/hooks/useFormat";
import { useZodForm } from "@/hooks/useZodForm";
import { ActionSheet } from "../../ui/ActionSheet";
import { Callout } from "../../ui/Callout";
import { FormField } from "../../ui/FormField";
import { ChoiceRow, RowGroup } from "../../ui/ListRow";
import type { TableAtEvent } from "./TableTermsRow";

const schema = z.object({ held: z.boolean(), minSpendCents: typedOptionalAmount });

interface Props extends TableAtEvent {
  /** Every table of this one's category, itself included. */
  alike: Table[];
  onClose: () => void;
}

export function TableTermsSheet({ event, table, booked, alike, onClose }: Props) {
  const { t } = useTranslation();
  const money = useMoney();
  const request = useCommand(editEventTables);
  const [opened] = useState(event);
  const terms = termsOf(opened, table.id);
  const { control, handleSubmit, formState } = useZodForm(schema, {
    held: terms.held,
    minSpendCents: terms.minSpendCents === null ? "" : money.typed(terms.minSpendCents),
  });
  const { field: held } = useController({ control, name: "held" });
  const [forAll, setForAll] = useState(false);

  const save = handleSubmit(async (after) => {
    const edits = sameChangeFor(forAll ? alike : [table], opened, { before: terms, after });
    if ((await request.send({ eventId: event.id, edits }))?.ok) onClose();
  });

  return (
    <ActionSheet
      title={t("plan.table", table)}
      dirty={formState.isDirty}
      request={request}
      onConfirm={save}
      onClose={onClose}
    >
      <Callout tone="info" text={booked && t("eventTables.bookedNote")} />
      <FormField
        control={control}
        name="minSpendCents"
        kind="amount"
        label={t("eventTables.minSpend")}
        hint={
          table.minSpendCents > 0
            ? t("eventTables.minSpendHint", { amount: money.short(table.minSpendCents) })
            : t("eventTables.noMinimumHint")
        }
      />
      <RowGroup>
        <ChoiceRow
          role="switch"
          title={t("eventTables.hold")}
          detail={t("eventTables.holdHint")}
          checked={held.value}
          onPress={() => held.onChange(!held.value)}
        />
        {alike.length > 1 && (
          <ChoiceRow
            role="checkbox"
            title={t("eventTables.wholeCategory", {
              count: alike.length,
              category: t(`plan.category.${table.category}`),
            })}
            checked={forAll}
            disabled={!formState.isDirty}
            onPress={() => setForAll(!forAll)}
          />
        )}
      </RowGroup>
    </ActionSheet>
  );
}
