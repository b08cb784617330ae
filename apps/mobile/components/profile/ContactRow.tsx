import type { Profile } from "@banquette/domain/model/profile";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useApp } from "@/hooks/useApp";
import { useContactForm } from "@/hooks/useContactForm";
import { ActionSheet } from "../ui/ActionSheet";
import { ListRow } from "../ui/ListRow";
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
    <ActionSheet
      title={t("myAccount.contact.title")}
      text={t("myAccount.contact.text")}
      dirty={isDirty}
      request={request}
      onConfirm={save}
      onClose={onClose}
    >
      <ContactFields control={control} nameField="displayName" phoneField="phone" />
    </ActionSheet>
  );
}
