import type { MenuItem } from "@banquette/domain/model/menuItem";
import {
  fieldsOf,
  sectionFields,
  sectionSpeller,
  type SectionFields,
} from "@banquette/domain/setup/menu/fields";
import { removeMenuItems } from "@banquette/domain/setup/menu/removeMenuItems";
import { changeOf, saveMenuItems } from "@banquette/domain/setup/menu/saveMenuItems";
import { partition } from "es-toolkit/array/partition";
import { sortBy } from "es-toolkit/array/sortBy";
import { useState } from "react";
import { useController, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useZodForm } from "@/hooks/useZodForm";
import { ActionSheet } from "../../ui/ActionSheet";
import { FormField } from "../../ui/FormField";
import { RemoveButton } from "../RemoveButton";
import { TabChoice } from "./TabChoice";

interface Props {
  place: SectionFields;
  menu: MenuItem[];
  onSaved: (place: SectionFields) => void;
  onClose: () => void;
}

/** A section is only a name that its items share, so this edits each of them. */
export function SectionFormSheet({ place: { tab, section }, menu, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const saving = useCommand(saveMenuItems);
  const removal = useCommand(removeMenuItems);
  const [[items, others]] = useState(() =>
    partition(sortBy(menu, ["position"]), (item) => item.tab === tab && item.section === section),
  );
  const { control, handleSubmit } = useZodForm(sectionFields, { tab, section });
  const { isDirty } = useFormState({ control });
  const { field } = useController({ control, name: "tab" });

  const save = handleSubmit(async (typed) => {
    const place = { ...typed, section: sectionSpeller(others)(typed) };
    const changes = items.map((item) => changeOf(item, { ...fieldsOf(item), ...place }));
    if ((await saving.send({ changes }))?.ok) onSaved(place);
  });

  async function remove() {
    if ((await removal.send({ menuItemIds: items.map(({ id }) => id) }))?.ok) onClose();
  }

  return (
    <ActionSheet
      title={t("menuEditor.editSection")}
      dirty={isDirty}
      request={saving}
      onConfirm={save}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="section"
        label={t("menuEditor.name")}
        onSubmitEditing={() => void save()}
      />
      <TabChoice value={field.value} onChange={field.onChange} />
      <RemoveButton
        label={t("menuEditor.removeSection.action")}
        question={t("menuEditor.removeSection.title", { section })}
        consequence={t("menuEditor.removeSection.text", { count: items.length })}
        request={removal}
        onConfirm={remove}
      />
    </ActionSheet>
  );
}
