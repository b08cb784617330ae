import type { Profile } from "@banquette/domain/model/profile";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useApp } from "@/hooks/useApp";
import { useContactForm } from "@/hooks/useContactForm";
import { FormSheet } from "../ui/FormSheet";
import { ListRow } from "../ui/ListRow";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { ContactFields } from "./ContactFields";

export function ContactRow({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="person"
        title={t("myAccount.contact.title")}
        detail={profile.phone}
        onPress={() => setEditing(true)}
      />
      {editing && <ContactSheet profile={profile} onClose={() => setEditing(false)} />}
    </>
  );
}

function ContactSheet({ profile, onClose }: { profile: Profile; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useApp();
  const { control, request, save } = useContactForm(profile, () => {
    onClose();
    toast.show("good", t("myAccount.contact.saved"));
  });
  const { isDirty } = useFormState({ control });

  return (
    <FormSheet
      title={t("myAccount.contact.title")}
      dirty={isDirty}
      onClose={onClose}
      footer={<SubmitButton label={t("common.save")} request={request} onPress={save} />}
    >
      <Text ink="copy">{t("myAccount.contact.text")}</Text>
      <ContactFields control={control} nameField="displayName" phoneField="phone" />
    </FormSheet>
  );
}
