import { addStaffNote } from "@banquette/domain/floor/addStaffNote";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useZodForm } from "@/hooks/useZodForm";
import { ActionSheet } from "../../ui/ActionSheet";
import { FormField } from "../../ui/FormField";
import type { TableSheetProps } from "./tableSheet";

const noteForm = addStaffNote.fields.pick({ text: true });

export function StaffNoteSheet({ booking, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const request = useCommand(addStaffNote, onClose);
  const { control, handleSubmit, formState } = useZodForm(noteForm, { text: "" });
  return (
    <ActionSheet
      title={t("table.note.action")}
      confirmLabel={t("common.save")}
      request={request}
      dirty={formState.isDirty}
      onConfirm={handleSubmit((note) => request.send({ ...note, bookingId: booking.id }))}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="text"
        kind="paragraph"
        label={t("table.note.label")}
        hint={t("table.note.hint")}
      />
    </ActionSheet>
  );
}
