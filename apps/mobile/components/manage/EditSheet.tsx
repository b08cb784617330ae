import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "../ui/FormSheet";
import { LeaveGuard } from "../ui/LeaveGuard";
import { SubmitButton, type RequestState } from "../ui/SubmitButton";

interface Props extends Omit<ComponentProps<typeof FormSheet>, "footer"> {
  request: RequestState;
  onSave: () => unknown;
}

/** A form in a sheet, with its Save button. Closing it or leaving its screen with changes asks first. */
export function EditSheet({ request, onSave, children, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <FormSheet
      footer={<SubmitButton label={t("common.save")} request={request} onPress={onSave} />}
      {...sheet}
    >
      {children}
      <LeaveGuard dirty={sheet.dirty} />
    </FormSheet>
  );
}
