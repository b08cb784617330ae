import { openSettings } from "expo-linking";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useApp, useSetting } from "@/hooks/useApp";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Column } from "../ui/Layout";

/** Says that notifications are off, on the first booking screen to be open after the refusal. */
export function ReminderHint() {
  const { t } = useTranslation();
  const { settings } = useApp();
  const due = useSetting("reminderHintDue");
  const [shown, setShown] = useState(false);
  if (due && !shown) setShown(true);
  useEffect(() => {
    if (due) void settings.update({ reminderHintDue: false });
  }, [due, settings]);
  if (!shown) return null;

  function turnOn() {
    setShown(false);
    return openSettings();
  }
  return (
    <Column gap="xs">
      <Callout tone="info" text={t("reminders.hint")} />
      {Platform.OS !== "web" && (
        <Button compact variant="text" label={t("reminders.openSettings")} onPress={turnOn} />
      )}
    </Column>
  );
}
