import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount, useApp } from "@/hooks/useApp";
import { useProfile } from "@/hooks/useProfile";
import { useVenue } from "@/hooks/useVenue";
import { PrivacyRow } from "../privacy/PrivacyRow";
import { Button } from "../ui/Button";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { ListRow, RowGroup } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { Section } from "../ui/Section";
import { VenueHeader } from "../venues/VenueHeader";
import { ContactRow } from "./ContactRow";
import { LanguageRow } from "./LanguageRow";
import { PersonHeading } from "./PersonHeading";

export function ProfileScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { session } = useApp();
  const account = useAccount();
  const { data: profile, status, retry } = useProfile();
  const name = profile?.displayName ?? "";
  const { data: venue } = useVenue();
  const [leaving, setLeaving] = useState(false);

  return (
    <Screen title={t("tabs.profile")} header={<VenueHeader title={t("tabs.profile")} />}>
      <ScrollBody>
        <PersonHeading
          name={name}
          title={name || t("profile.welcome")}
          detail={account ? account.identity.email : t("profile.invitation")}
        />
        {!account && <Button label={t("signIn.action")} onPress={() => router.push("/sign-in")} />}
        <Section label={t("myAccount.title")}>
          <RowGroup>
            {profile && <ContactRow profile={profile} />}
            {account && !profile && (status === "offline" || status === "failed") && (
              <ListRow
                icon="refresh"
                tone="caution"
                title={t("myAccount.contact.title")}
                detail={t(`load.${status}.title`)}
                onPress={retry}
              />
            )}
            <PrivacyRow />
          </RowGroup>
        </Section>
        <Section label={t("profile.app")}>
          <RowGroup>
            <ListRow
              icon="swap-horizontal"
              title={t("profile.switchVenue")}
              detail={venue && `${venue.name}, ${venue.city}`}
              onPress={() => router.push("/venues")}
            />
            <LanguageRow />
          </RowGroup>
        </Section>
        <RowGroup>
          {account ? (
            <ListRow
              icon="log-out"
              tone="bad"
              title={t("profile.signOut")}
              onPress={() => setLeaving(true)}
            />
          ) : (
            <ListRow
              icon="id-card"
              tone="neutral"
              title={t("staffSignIn.title")}
              onPress={() => router.push("/staff-sign-in")}
            />
          )}
        </RowGroup>
      </ScrollBody>
      {leaving && (
        <ConfirmSheet
          title={t("profile.signOutTitle")}
          text={t("profile.signOutText")}
          confirmLabel={t("profile.signOut")}
          onConfirm={() => {
            setLeaving(false);
            void session.signOut();
          }}
          onClose={() => setLeaving(false)}
        />
      )}
    </Screen>
  );
}
