import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { Callout } from "./Callout";

export interface RequestState {
  sending: boolean;
  error: string | null;
  unanswered: boolean;
}

/** The button of a request: a spinner while it is out, then its refusal, or an offer to retry. */
export function SubmitButton({
  request,
  label,
  ...props
}: ComponentProps<typeof Button> & { request?: RequestState }) {
  const { t } = useTranslation();
  return (
    <>
      <Callout text={request?.error} />
      <Button
        label={request?.unanswered ? t("common.tryAgain") : label}
        busy={request?.sending}
        {...props}
      />
    </>
  );
}
