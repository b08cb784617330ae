import type { Venue } from "@banquette/domain/model/venue";
import { createStaff } from "@banquette/domain/setup/team/createStaff";
import { generatePassword, suggestIdentifier } from "@banquette/domain/setup/team/credentials";
import { getRandomBytes } from "expo-crypto";
import { useEffect, useState } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useZodForm } from "@/hooks/useZodForm";
import { ActionSheet } from "../../ui/ActionSheet";
import { FormField } from "../../ui/FormField";
import { HandoverSheet, type Handover } from "./HandoverSheet";
import { RolesField } from "./RolesField";

export function NewMemberSheet({ venue, onClose }: { venue: Venue; onClose: () => void }) {
  const { t } = useTranslation();
  const request = useCommand(createStaff);
  const [password] = useState(() => generatePassword(getRandomBytes));
  const { control, handleSubmit, formState, getFieldState, resetField } = useZodForm(
    createStaff.fields,
    { displayName: "", roles: [], login: "", password },
  );
  const [created, setCreated] = useState<Handover | null>(null);

  // The identifier follows the name until the manager types one of their own.
  const suggested = suggestIdentifier(venue.name, useWatch({ control, name: "displayName" }));
  useEffect(() => {
    if (!getFieldState("login").isDirty) resetField("login", { defaultValue: suggested });
  }, [suggested, getFieldState, resetField]);

  const create = handleSubmit(async (account) => {
    if ((await request.send(account))?.ok) setCreated(account);
  });

  if (created) return <HandoverSheet {...created} onClose={onClose} />;
  return (
    <ActionSheet
      title={t("team.add")}
      dirty={formState.isDirty}
      confirmLabel={t("team.create")}
      request={request}
      onConfirm={create}
      onClose={onClose}
    >
      <FormField control={control} name="displayName" kind="name" label={t("team.name")} />
      <Controller control={control} name="roles" render={(roles) => <RolesField {...roles} />} />
      <FormField
        control={control}
        name="login"
        kind="identifier"
        label={t("staffSignIn.identifier")}
        hint={t("team.loginHint")}
      />
      <FormField
        control={control}
        name="password"
        kind="newPassword"
        label={t("signIn.password.passwordLabel")}
        hint={t("team.passwordHint")}
      />
    </ActionSheet>
  );
}
