import { menuSections } from "@banquette/domain/menu/sections";
import type { MenuItem } from "@banquette/domain/model/menuItem";
import { itemForm, sectionSpeller, type SectionFields } from "@banquette/domain/setup/menu/fields";
import { removeMenuItems } from "@banquette/domain/setup/menu/removeMenuItems";
import { changeOf, saveMenuItems } from "@banquette/domain/setup/menu/saveMenuItems";
import { useController, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { useCommand } from "@/hooks/useCommand";
import { useMoney } from "@/hooks/useFormat";
import { useZodForm } from "@/hooks/useZodForm";
import { space } from "@/lib/design/tokens";
import { ActionSheet } from "../../ui/ActionSheet";
import { Chip } from "../../ui/Chip";
import { FormField } from "../../ui/FormField";
import { Column } from "../../ui/Layout";
import { ChoiceRow, RowGroup } from "../../ui/ListRow";
import { RemoveButton } from "../RemoveButton";
import { TabChoice } from "./TabChoice";

interface Props {
  /** Without one, the form adds an item. */
  item?: MenuItem;
  place: SectionFields;
  menu: MenuItem[];
  onSaved: (place: SectionFields) => void;
  onClose: () => void;
}

export function ItemFormSheet({ item, place, menu, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const money = useMoney();
  const saving = useCommand(saveMenuItems);
  const removal = useCommand(removeMenuItems);
  const { control, handleSubmit, setValue } = useZodForm(itemForm, {
    tab: place.tab,
    section: place.section,
    name: item?.name ?? "",
    priceCents: item ? money.typed(item.priceCents) : "",
    available: item?.available ?? true,
  });
  const { isDirty } = useFormState({ control });
  const { field: tab } = useController({ control, name: "tab" });
  const { field: available } = useController({ control, name: "available" });
  // Watched, since registering it here would give its error the focus before the name's.
  const section = useWatch({ control, name: "section" });
  const sections = menuSections(menu, tab.value).map((known) => known.section);

  const save = handleSubmit(async (typed) => {
    const after = { ...typed, section: sectionSpeller(menu)(typed) };
    if ((await saving.send({ changes: [changeOf(item, after)] }))?.ok) onSaved(after);
  });

  return (
    <ActionSheet
      title={t(item ? "menuEditor.editItem" : "menuEditor.newItem")}
      dirty={isDirty}
      request={saving}
      onConfirm={save}
      onClose={onClose}
    >
      <FormField control={control} name="name" label={t("menuEditor.name")} />
      <FormField
        control={control}
        name="priceCents"
        kind="amount"
        label={t("menuEditor.price")}
        onSubmitEditing={() => void save()}
      />
      <TabChoice value={tab.value} onChange={tab.onChange} />
      <Column gap="sm">
        <FormField
          control={control}
          name="section"
          label={t("menuEditor.section")}
          placeholder={t("menuEditor.sectionExample")}
          onSubmitEditing={() => void save()}
        />
        <FlatList
          horizontal
          data={sections}
          keyExtractor={(name) => name}
          renderItem={({ item: name }) => (
            <Chip
              label={name}
              chosen={name === section}
              onPress={() => setValue("section", name, { shouldDirty: true, shouldValidate: true })}
            />
          )}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.sections}
        />
      </Column>
      <RowGroup>
        <ChoiceRow
          role="switch"
          title={t("menuEditor.available")}
          checked={available.value}
          onPress={() => available.onChange(!available.value)}
        />
      </RowGroup>
      {item && (
        <RemoveButton
          label={t("menuEditor.removeItem.action")}
          question={t("menuEditor.removeItem.title", { name: item.name })}
          consequence={t("menuEditor.removeItem.text")}
          request={removal}
          onConfirm={async () => (await removal.send({ menuItemIds: [item.id] }))?.ok && onClose()}
        />
      )}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.sm },
});
