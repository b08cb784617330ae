import { MINUTE } from "@banquette/domain/time";
import { useTranslation } from "react-i18next";
import { useNow } from "@/hooks/useNow";
import { Text } from "../ui/Text";

const MINUTES = { slow: 5, overdue: 10 };

export function TicketAge({ since }: { since: number }) {
  const { t } = useTranslation();
  const minutes = Math.max(0, Math.floor((useNow() - since) / MINUTE));
  const ink =
    minutes >= MINUTES.overdue ? "bad" : minutes >= MINUTES.slow ? "caution" : "secondary";
  return (
    <Text variant="money" ink={ink}>
      {t("bar.age", { minutes })}
    </Text>
  );
}
