import type { Profile } from "@banquette/domain/model/profile";
import { editStaff } from "@banquette/domain/setup/team/editStaff";
import { memberDetails, rolesOf } from "@banquette/domain/setup/team/member";
import { useState } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useZodForm } from "@/hooks/useZodForm";
import { ActionSheet } from "../../ui/ActionSheet";
import { FormField } from "../../ui/FormField";
import { RolesField } from "./RolesField";

export function EditMemberSheet({ member, onClose }: { member: Profile; onClose: () => void }) {
  const { t } = useTranslation();
  const request = useCommand(editStaff);
  const [before] = useState({ displayName: member.displayName, roles: rolesOf(member) });
  const { control, handleSubmit, formState } = useZodForm(memberDetails, before);

  const save = handleSubmit(async (after) => {
    if ((await request.send({ userId: member.id, before, after }))?.ok) onClose();
  });

  return (
    <ActionSheet
      title={t("team.edit")}
      dirty={formState.isDirty}
      request={request}
      onConfirm={save}
      onClose={onClose}
    >
      <FormField control={control} name="displayName" kind="name" label={t("team.name")} />
      <Controller control={control} name="roles" render={(roles) => <RolesField {...roles} />} />
    </ActionSheet>
  );
}
