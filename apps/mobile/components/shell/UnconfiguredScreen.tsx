import { useTranslation } from "react-i18next";
import { EmptyState } from "../ui/EmptyState";
import { BareScreen } from "./BareScreen";

export function UnconfiguredScreen({ missing }: { missing: string[] }) {
  const { t } = useTranslation();
  return (
    <BareScreen>
      <EmptyState
        icon="construct"
        title={t("shell.unconfigured.title")}
        text={t("shell.unconfigured.text", { names: missing.join("\n") })}
      />
    </BareScreen>
  );
}
