import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../ui/EmptyState";
import { Column } from "../ui/Layout";
import { Screen } from "../ui/Screen";

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen title={t("shell.notFound.title")}>
      <Column fill justify="center">
        <EmptyState
          icon="compass"
          title={t("shell.notFound.title")}
          text={t("shell.notFound.text")}
          action={{ label: t("shell.backToStart"), onPress: () => router.dismissTo("/") }}
        />
      </Column>
    </Screen>
  );
}
