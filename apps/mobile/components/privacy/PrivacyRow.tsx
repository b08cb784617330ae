import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { ListRow } from "../ui/ListRow";

export function PrivacyRow() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <ListRow
      icon="shield-checkmark"
      title={t("privacy.title")}
      detail={t("privacy.summary")}
      onPress={() => router.push("/privacy")}
    />
  );
}
