import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApp } from "@/hooks/useApp";
import { useIsManager } from "@/hooks/useManager";
import { useOutbox } from "@/hooks/useOutbox";
import { PrivacyRow } from "../privacy/PrivacyRow";
import { LanguageRow } from "../profile/LanguageRow";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { ListRow, RowGroup } from "../ui/ListRow";

/** What a staff account can do whether or not it is on a shift. */
export function AccountRows() {
  const { t } = useTranslation();
  const { session } = useApp();
  const router = useRouter();
  const isManager = useIsManager();
  const count = useOutbox().unsent.length;
  const [leaving, setLeaving] = useState(false);

  return (
    <RowGroup>
      {isManager && (
        <ListRow icon="settings" title={t("staff.manage")} onPress={() => router.push("/manage")} />
      )}
      <LanguageRow />
      <PrivacyRow />
      <ListRow
        icon="log-out"
        tone="bad"
        title={t("profile.signOut")}
        onPress={() => setLeaving(true)}
      />
      {leaving && (
        <ConfirmSheet
          title={count > 0 ? t("staff.unsentTitle", { count }) : t("profile.signOutTitle")}
          text={t(count > 0 ? "staff.unsentText" : "staff.signOutText")}
          confirmLabel={t("profile.signOut")}
          dismissLabel={t("staff.stay")}
          onConfirm={session.signOut}
          onClose={() => setLeaving(false)}
        />
      )}
    </RowGroup>
  );
}
