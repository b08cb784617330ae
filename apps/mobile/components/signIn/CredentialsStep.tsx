import { LIMITS } from "@banquette/domain/limits";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import type { GuestSignIn } from "@/hooks/useGuestSignIn";
import { ContactFields } from "../profile/ContactFields";
import { Button } from "../ui/Button";
import { FormField } from "../ui/FormField";
import { Column, Row } from "../ui/Layout";
import { SubmitButton } from "../ui/SubmitButton";
import { SignInFrame } from "./SignInFrame";

export function CredentialsStep({ flow }: { flow: GuestSignIn }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { way, control, request } = flow;
  const submit = () => void flow.submit();

  const footer = (
    <>
      <SubmitButton
        label={t(way === "password" ? "signIn.action" : "signIn.sendCode")}
        request={request}
        onPress={submit}
      />
      {way === "password" && (
        <Button
          compact
          variant="text"
          label={t("staffSignIn.title")}
          onPress={() => router.replace("/staff-sign-in")}
        />
      )}
    </>
  );

  return (
    <SignInFrame
      title={t(`signIn.${way}.title`)}
      text={t(`signIn.${way}.text`)}
      footer={footer}
      onBack={way === "password" ? undefined : () => flow.switchTo("password")}
    >
      {way === "create" && (
        <ContactFields control={control} nameField="displayName" phoneField="phone" />
      )}
      <FormField
        control={control}
        name="email"
        kind="email"
        label={t("signIn.email")}
        onSubmitEditing={way === "code" ? submit : undefined}
      />
      {way !== "code" && (
        <FormField
          control={control}
          name="password"
          kind={way === "password" ? "password" : "newPassword"}
          label={t(`signIn.${way}.passwordLabel`)}
          hint={
            way === "password"
              ? undefined
              : t("length.atLeast", { count: LIMITS.passwordMinLength })
          }
          onSubmitEditing={submit}
        />
      )}
      {way === "password" ? (
        <Column gap="md">
          <Row justify="center" wrap>
            <Button
              compact
              variant="text"
              label={t("signIn.reset.offer")}
              onPress={() => flow.switchTo("reset")}
            />
            <Button
              compact
              variant="text"
              label={t("signIn.code.offer")}
              onPress={() => flow.switchTo("code")}
            />
          </Row>
          <Button
            variant="secondary"
            label={t("signIn.create.offer")}
            onPress={() => flow.switchTo("create")}
          />
        </Column>
      ) : (
        <Button
          compact
          variant="text"
          label={t("signIn.password.offer")}
          onPress={() => flow.switchTo("password")}
        />
      )}
    </SignInFrame>
  );
}
