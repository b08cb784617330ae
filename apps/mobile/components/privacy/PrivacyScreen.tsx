import { DAYS_KEPT } from "@banquette/domain/account/retention";
import { useTranslation } from "react-i18next";
import { useAccount, useApp, useSetting } from "@/hooks/useApp";
import { BackHeader } from "../ui/BackHeader";
import { ChoiceRow, ListRow, RowGroup } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { Section } from "../ui/Section";
import { Text } from "../ui/Text";
import { DeleteAccountRow } from "./DeleteAccountRow";
import { ExportDataRow } from "./ExportDataRow";

const ICONS = {
  contact: "person",
  nights: "ticket",
  work: "id-card",
  identifiers: "key",
  usage: "stats-chart",
} as const;
const OF_GUESTS = ["contact", "nights", "identifiers", "usage"] as const;
const OF_STAFF = ["work", "identifiers", "usage"] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { settings } = useApp();
  const account = useAccount();
  const shareUsage = useSetting("shareUsage");
  const isGuest = !!account && !account.staff;

  return (
    <Screen
      title={t("privacy.title")}
      header={
        <BackHeader title={t("privacy.title")} parent={account?.staff ? "/staff" : "/profile"} />
      }
    >
      <ScrollBody>
        <Text ink="copy">{t("privacy.intro")}</Text>
        <Section label={t("privacy.collected")}>
          <RowGroup>
            {(account?.staff ? OF_STAFF : OF_GUESTS).map((kind) => (
              <ListRow
                key={kind}
                icon={ICONS[kind]}
                tone="neutral"
                title={t(`privacy.kinds.${kind}.title`)}
                detail={t(`privacy.kinds.${kind}.text`, { days: DAYS_KEPT })}
              />
            ))}
          </RowGroup>
        </Section>
        <Section label={t("privacy.choices")}>
          <RowGroup>
            <ChoiceRow
              role="switch"
              icon={ICONS.usage}
              title={t("privacy.shareUsage")}
              detail={t("privacy.shareUsageDetail")}
              checked={shareUsage}
              onPress={() => settings.update({ shareUsage: !shareUsage })}
            />
            {account && <ExportDataRow />}
            {isGuest && <DeleteAccountRow />}
          </RowGroup>
          {!isGuest && (
            <Text variant="meta" ink="secondary">
              {t(account ? "myAccount.delete.staff" : "privacy.signedOut")}
            </Text>
          )}
        </Section>
      </ScrollBody>
    </Screen>
  );
}
