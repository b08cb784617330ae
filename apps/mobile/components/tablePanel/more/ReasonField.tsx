import type { ComponentProps } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "../../ui/FormField";

export function ReasonField<Values extends FieldValues, Output>(
  props: Pick<ComponentProps<typeof FormField<Values, Output>>, "control" | "name">,
) {
  const { t } = useTranslation();
  return <FormField label={t("table.reason")} hint={t("table.reasonHint")} {...props} />;
}
