import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Section } from "../../ui/Section";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";

export interface Handover {
  displayName: string;
  login: string;
  password: string;
}

/** The one showing of a password, so only its button closes it. */
export function HandoverSheet({
  displayName,
  login,
  password,
  onClose,
}: Handover & { onClose: () => void }) {
  const { t } = useTranslation();
  const [copied, setCopied] = useState(false);
  const copy = async () =>
    setCopied(await setStringAsync(t("team.handover.message", { login, password })));

  return (
    <Sheet
      title={t("team.handover.title", { name: displayName })}
      footer={<Button label={t("common.done")} onPress={onClose} />}
    >
      <Card>
        <Section label={t("staffSignIn.identifier")}>
          <Text selectable variant="section" maxFontSizeMultiplier={1.4}>
            {login}
          </Text>
        </Section>
        <Section label={t("signIn.password.passwordLabel")}>
          <Text selectable variant="section" maxFontSizeMultiplier={1.4}>
            {password}
          </Text>
        </Section>
      </Card>
      <Text ink="copy">{t("team.handover.text")}</Text>
      <Button
        variant="secondary"
        icon={copied ? "checkmark" : "copy"}
        label={t(copied ? "team.handover.copied" : "team.handover.copy")}
        onPress={copy}
      />
    </Sheet>
  );
}
