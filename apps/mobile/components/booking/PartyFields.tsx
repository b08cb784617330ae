import type { Party } from "@banquette/domain/booking/party";
import { LIMITS } from "@banquette/domain/limits";
import { useController, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "../ui/FormField";
import { PartySizeRow } from "./PartySizeRow";

export function PartyFields({
  control,
  seats,
}: {
  control: Control<Party, unknown, Party>;
  seats: number;
}) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: "partySize" }).field;
  const typed = useWatch({ control, name: "request" }).length;
  return (
    <>
      <PartySizeRow value={Math.min(value, seats)} seats={seats} onChange={onChange} />
      <FormField
        control={control}
        name="request"
        kind="paragraph"
        label={t("plan.request")}
        placeholder={t("plan.requestExample")}
        hint={`${typed}/${LIMITS.requestLength}`}
      />
    </>
  );
}
