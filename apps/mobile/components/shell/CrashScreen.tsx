import { router, type ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../ui/EmptyState";
import { BareScreen } from "./BareScreen";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  function startOver() {
    router.replace("/");
    return retry();
  }
  return (
    <BareScreen>
      <EmptyState
        icon="alert-circle"
        title={t("shell.crash.title")}
        text={t("shell.crash.text")}
        action={{ label: t("shell.backToStart"), onPress: startOver }}
      />
    </BareScreen>
  );
}
