import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../ui/EmptyState";

export function SignInPrompt() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <EmptyState
      icon="ticket"
      title={t("bookings.signedOut.title")}
      text={t("bookings.signedOut.text")}
      action={{ label: t("signIn.action"), onPress: () => router.push("/sign-in") }}
    />
  );
}
