import { LIMITS } from "@banquette/domain/limits";
import { tableCategorySchema, type Table } from "@banquette/domain/model/floor";
import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TableShape } from "../../floorPlan/TableShape";
import { ActionSheet } from "../../ui/ActionSheet";
import { FormField } from "../../ui/FormField";
import { Column, Row } from "../../ui/Layout";
import { Stepper } from "../../ui/Stepper";
import { ChipChoice } from "../ChipChoice";
import { RemoveButton } from "../RemoveButton";
import { TitleRow } from "../TitleRow";
import type { PlanEditor } from "./usePlanEditor";
import { useTableForm } from "./useTableForm";

interface Props {
  /** Without one, the form adds a table. */
  table: Table | undefined;
  editor: PlanEditor;
  onClose: () => void;
}

export function TableFormSheet({ table, editor, onClose }: Props) {
  const { t } = useTranslation();
  const { form, save, saving, remove, removal } = useTableForm(table, editor, onClose);
  const { control } = form;
  const { isDirty } = useFormState({ control });
  const { field: seats } = useController({ control, name: "seats" });
  const { field: category } = useController({ control, name: "category" });

  return (
    <ActionSheet
      title={table ? t("plan.table", table) : t("planEditor.newTable")}
      dirty={isDirty}
      request={saving}
      onConfirm={save}
      onClose={onClose}
    >
      <FormField control={control} name="label" kind="code" label={t("planEditor.label")} />
      <ChipChoice
        label={t("plan.categoryLabel")}
        options={tableCategorySchema.options}
        labelOf={(option) => t(`plan.category.${option}`)}
        value={category.value}
        onChange={category.onChange}
      />
      <Row gap="md">
        <TableShape
          table={{ label: "", seats: seats.value, category: category.value }}
          look="free"
          size={56}
        />
        <Column fill>
          <TitleRow title={t("plan.seatsLabel")}>
            <Stepper
              label={t("plan.seatsLabel")}
              min={1}
              max={LIMITS.seatsPerTable}
              value={seats.value}
              onChange={seats.onChange}
            />
          </TitleRow>
        </Column>
      </Row>
      <FormField
        control={control}
        name="minSpendCents"
        kind="amount"
        label={t("planEditor.minSpend")}
        hint={t("planEditor.minSpendHint")}
        onSubmitEditing={() => void save()}
      />
      {table && (
        <RemoveButton
          label={t("planEditor.removeTable.action")}
          question={t("planEditor.removeTable.title", table)}
          consequence={t("planEditor.removeTable.text")}
          request={removal}
          onConfirm={() => remove(table.id)}
        />
      )}
    </ActionSheet>
  );
}
