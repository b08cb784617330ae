import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import { useForm, type DefaultValues, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { isFieldProblem } from "@/lib/i18n/en";

function word(issue: z.core.$ZodRawIssue, t: TFunction) {
  if (issue.input === "" || issue.input === undefined) return t("invalid.empty");
  if (issue.code === "too_small" && issue.origin === "string") {
    return t("length.atLeast", { count: Number(issue.minimum) });
  }
  if (issue.code === "too_big" && issue.origin === "string") {
    return t("length.atMost", { count: Number(issue.maximum) });
  }
  // A schema names its own problem with `params: { problem }`.
  const named: unknown = issue.code === "custom" ? issue.params?.problem : issue.format;
  return t(`invalid.${isFieldProblem(named) ? named : "other"}`);
}

/** A form checked by the same schema as the server, with its errors in words. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => word(issue, t) }),
  });
}
