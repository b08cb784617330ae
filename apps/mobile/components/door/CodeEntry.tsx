import { ENTRY_CODE_LENGTH, isWellFormedEntryCode } from "@banquette/domain/booking/entryCode";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { Field } from "../ui/Field";
import { Column } from "../ui/Layout";

export function CodeEntry({
  autoFocus,
  onCode,
}: {
  autoFocus?: boolean;
  onCode: (code: string) => void;
}) {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const [rejected, setRejected] = useState<string | null>(null);

  function check() {
    if (!isWellFormedEntryCode(code)) return setRejected(code);
    setCode("");
    setRejected(null);
    onCode(code);
  }

  return (
    <Column gap="md">
      <Field
        kind="code"
        label={t("door.code")}
        autoFocus={autoFocus}
        value={code}
        error={code === rejected ? t("door.codeShape", { length: ENTRY_CODE_LENGTH }) : null}
        onChangeText={setCode}
        onSubmitEditing={check}
      />
      <Button variant="secondary" label={t("door.checkCode")} onPress={check} />
    </Column>
  );
}
