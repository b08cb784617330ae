import { areaKindSchema, type Area, type AreaKind } from "@banquette/domain/model/floor";
import { addArea, editArea, removeArea } from "@banquette/domain/setup/plan/areas";
import { areaForm } from "@banquette/domain/setup/plan/fields";
import { useState } from "react";
import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useZodForm } from "@/hooks/useZodForm";
import { ActionSheet } from "../../ui/ActionSheet";
import { FormField } from "../../ui/FormField";
import { ChipChoice } from "../ChipChoice";
import { Pair } from "../Pair";
import { RemoveButton } from "../RemoveButton";
import { freeSpot } from "./placement";
import type { PlanEditor } from "./usePlanEditor";

interface Props {
  /** Without one, the form adds an area. */
  area: Area | undefined;
  editor: PlanEditor;
  onClose: () => void;
}

export function AreaFormSheet({ area, editor, onClose }: Props) {
  const { t } = useTranslation();
  const adding = useCommand(addArea);
  const editing = useCommand(editArea);
  const removal = useCommand(removeArea);
  // A retry must ask for the same spot, even if the first try took it and its answer was lost.
  const [neighbours] = useState(editor.pieces);
  const kindName = (kind: AreaKind) => t(`planEditor.kind.${kind}`);
  const { control, handleSubmit, getValues, setValue } = useZodForm(areaForm, {
    kind: area?.kind ?? "dj",
    label: area?.label ?? kindName("dj"),
    width: String(area?.width ?? 5),
    height: String(area?.height ?? 2),
  });
  const { isDirty } = useFormState({ control });
  const { field: kind } = useController({ control, name: "kind" });

  function chooseKind(chosen: AreaKind) {
    const isOwnLabel = !["", kindName(kind.value)].includes(getValues("label"));
    if (!isOwnLabel) setValue("label", chosen === "other" ? "" : kindName(chosen));
    kind.onChange(chosen);
  }

  const save = handleSubmit(async (after) => {
    if (area) {
      if ((await editing.send({ areaId: area.id, before: area, after }))?.ok) onClose();
      return;
    }
    const reply = await adding.send({ ...after, ...freeSpot(after, neighbours) });
    if (!reply?.ok) return;
    editor.select(reply.pieceId);
    onClose();
  });

  return (
    <ActionSheet
      title={area?.label ?? t("planEditor.newArea")}
      dirty={isDirty}
      request={area ? editing : adding}
      onConfirm={save}
      onClose={onClose}
    >
      <ChipChoice
        label={t("planEditor.kindLabel")}
        options={areaKindSchema.options}
        labelOf={kindName}
        value={kind.value}
        onChange={chooseKind}
      />
      <FormField control={control} name="label" label={t("planEditor.label")} />
      <Pair
        first={
          <FormField control={control} name="width" kind="amount" label={t("planEditor.width")} />
        }
        second={
          <FormField control={control} name="height" kind="amount" label={t("planEditor.depth")} />
        }
      />
      {area && (
        <RemoveButton
          label={t("planEditor.removeArea.action")}
          question={t("planEditor.removeArea.title", area)}
          consequence={t("planEditor.removeArea.text")}
          request={removal}
          onConfirm={async () => (await removal.send({ areaId: area.id }))?.ok && onClose()}
        />
      )}
    </ActionSheet>
  );
}
