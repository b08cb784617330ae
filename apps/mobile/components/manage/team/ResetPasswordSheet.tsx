import type { Profile } from "@banquette/domain/model/profile";
import { generatePassword } from "@banquette/domain/setup/team/credentials";
import { resetStaffPassword } from "@banquette/domain/setup/team/resetStaffPassword";
import { getRandomBytes } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/hooks/useApp";
import { useCommand } from "@/hooks/useCommand";
import { useZodForm } from "@/hooks/useZodForm";
import { ActionSheet } from "../../ui/ActionSheet";
import { FormField } from "../../ui/FormField";
import { Text } from "../../ui/Text";
import { HandoverSheet, type Handover } from "./HandoverSheet";

const schema = resetStaffPassword.fields.pick({ password: true });

interface Props {
  member: Profile;
  login: string;
  onClose: () => void;
}

export function ResetPasswordSheet({ member: { id: userId, displayName }, login, onClose }: Props) {
  const { t } = useTranslation();
  const request = useCommand(resetStaffPassword);
  const isOwn = useAccount()?.identity.userId === userId;
  // Managers type their own, since they are signed out before a made-up one could be shown.
  const [suggested] = useState(() => (isOwn ? "" : generatePassword(getRandomBytes)));
  const { control, handleSubmit, formState } = useZodForm(schema, { password: suggested });
  const [handover, setHandover] = useState<Handover | null>(null);

  const reset = handleSubmit(async ({ password }) => {
    const result = await request.send({ userId, password });
    if (result?.ok) setHandover({ displayName, login, password });
  });

  if (handover) return <HandoverSheet {...handover} onClose={onClose} />;
  return (
    <ActionSheet
      title={t("team.reset.action")}
      dirty={formState.isDirty || request.sending}
      confirmLabel={t("team.reset.action")}
      request={request}
      onConfirm={reset}
      onClose={onClose}
    >
      <Text ink="copy">
        {isOwn ? t("team.reset.ownText") : t("team.reset.text", { name: displayName })}
      </Text>
      <FormField
        control={control}
        name="password"
        kind="newPassword"
        label={t("signIn.reset.passwordLabel")}
        hint={isOwn ? undefined : t("team.passwordHint")}
      />
    </ActionSheet>
  );
}
