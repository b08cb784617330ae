import { staffCredentials } from "@banquette/domain/account/signIn";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useApp } from "@/hooks/useApp";
import { useStartOver } from "@/hooks/useGoBack";
import { useRequest } from "@/hooks/useRequest";
import { useZodForm } from "@/hooks/useZodForm";
import { Callout } from "../ui/Callout";
import { FormField } from "../ui/FormField";
import { SubmitButton } from "../ui/SubmitButton";
import { SignInFrame } from "./SignInFrame";

export function StaffSignInScreen() {
  const { t } = useTranslation();
  const startOver = useStartOver();
  const { session } = useApp();
  const revoked = useStore(session.store, (state) => state.revoked);
  const { control, handleSubmit } = useZodForm(staffCredentials, { login: "", password: "" });
  const request = useRequest(session.request);

  const signIn = handleSubmit(async (credentials) => {
    if ((await request.send({ type: "staff", ...credentials }))?.ok) startOver("/staff");
  });

  return (
    <SignInFrame
      title={t("staffSignIn.title")}
      text={t("staffSignIn.text")}
      footer={<SubmitButton label={t("signIn.action")} request={request} onPress={signIn} />}
    >
      <Callout tone="caution" text={revoked && t(`staffSignIn.${revoked}`)} />
      <FormField
        control={control}
        name="login"
        kind="identifier"
        label={t("staffSignIn.identifier")}
      />
      <FormField
        control={control}
        name="password"
        kind="password"
        label={t("signIn.password.passwordLabel")}
        hint={t("staffSignIn.forgotten")}
        onSubmitEditing={() => void signIn()}
      />
    </SignInFrame>
  );
}
