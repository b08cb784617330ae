import { useTranslation } from "react-i18next";
import type { useContactForm } from "@/hooks/useContactForm";
import { FormField } from "../ui/FormField";

export function ContactFields({ control }: Pick<ReturnType<typeof useContactForm>, "control">) {
  const { t } = useTranslation();
  return (
    <>
      <FormField control={control} name="displayName" kind="name" label={t("signIn.name")} />
      <FormField
        control={control}
        name="phone"
        kind="phone"
        label={t("signIn.phone")}
        hint={t("signIn.phoneHint")}
      />
    </>
  );
}
