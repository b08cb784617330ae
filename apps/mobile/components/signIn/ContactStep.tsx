import type { Profile } from "@banquette/domain/model/profile";
import { useTranslation } from "react-i18next";
import { useContactForm } from "@/hooks/useContactForm";
import { ContactFields } from "../profile/ContactFields";
import { SubmitButton } from "../ui/SubmitButton";
import { SignInFrame } from "./SignInFrame";

/** For an account that a code created before its owner gave a name and a phone. */
export function ContactStep({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { control, request, save } = useContactForm(profile);
  return (
    <SignInFrame
      title={t("signIn.contact.title")}
      text={t("signIn.contact.text")}
      footer={<SubmitButton label={t("common.continue")} request={request} onPress={save} />}
    >
      <ContactFields control={control} nameField="displayName" phoneField="phone" />
    </SignInFrame>
  );
}
