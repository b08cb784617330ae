import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "../ui/FormField";

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  nameField: FieldPathByValue<Values, string>;
  phoneField: FieldPathByValue<Values, string>;
}

export function ContactFields<Values extends FieldValues, Output>({
  control,
  nameField,
  phoneField,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  return (
    <>
      <FormField control={control} name={nameField} kind="name" label={t("signIn.name")} />
      <FormField
        control={control}
        name={phoneField}
        kind="phone"
        label={t("signIn.phone")}
        hint={t("signIn.phoneHint")}
      />
    </>
  );
}
