import { signInCode } from "@banquette/domain/account/signIn";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import type { GuestSignIn } from "@/hooks/useGuestSignIn";
import { useRequest } from "@/hooks/useRequest";
import { useZodForm } from "@/hooks/useZodForm";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { FormField } from "../ui/FormField";
import { Row } from "../ui/Layout";
import { SubmitButton } from "../ui/SubmitButton";
import { SignInFrame } from "./SignInFrame";

const codeForm = z.object({ code: signInCode });

export function CodeStep({ flow, email }: { flow: GuestSignIn; email: string }) {
  const { t } = useTranslation();
  const form = useZodForm(codeForm, { code: "" });
  const redeem = useRequest(flow.redeem);
  const sendAgain = useRequest(flow.sendCode);
  const [resent, setResent] = useState(false);
  const submit = () => void form.handleSubmit(({ code }) => redeem.send(email, code))();

  async function resend() {
    setResent(false);
    redeem.clearError();
    setResent(!!(await sendAgain.send(email))?.ok);
  }

  return (
    <SignInFrame
      title={t("signIn.check.title")}
      text={t("signIn.check.text", { email })}
      onBack={flow.changeAddress}
      footer={<SubmitButton label={t("common.continue")} request={redeem} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="code"
        kind="oneTimeCode"
        label={t("signIn.check.label")}
        autoFocus
        onSubmitEditing={submit}
      />
      <Callout text={sendAgain.error} />
      <Callout tone="good" text={resent && t("signIn.check.resent")} />
      <Row justify="center" wrap>
        <Button
          compact
          variant="text"
          label={t("signIn.check.resend")}
          busy={sendAgain.sending}
          onPress={resend}
        />
        <Button
          compact
          variant="text"
          label={t("signIn.check.changeAddress")}
          onPress={flow.changeAddress}
        />
      </Row>
    </SignInFrame>
  );
}
