import { textMatcher } from "@banquette/domain/search";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApp, useSetting } from "@/hooks/useApp";
import { useGoBack, useStartOver } from "@/hooks/useGoBack";
import { useLive } from "@/hooks/useLive";
import { HOUSE_BRAND } from "@/lib/design/theme";
import { sizes } from "@/lib/design/tokens";
import { activeVenues } from "@/lib/firebase/queries/catalogue";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Field } from "../ui/Field";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Layout";
import { List } from "../ui/List";
import { NotLoaded } from "../ui/NotLoaded";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { VenueTheme } from "../ui/VenueTheme";
import { VenueCard } from "./VenueCard";
import { Wordmark } from "./Wordmark";

export function VenuePickerScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack("/");
  const startOver = useStartOver();
  const { settings } = useApp();
  const currentId = useSetting("selectedVenueId");
  const venues = useLive(activeVenues);
  const [search, setSearch] = useState("");
  const matches = textMatcher(search);
  const found = venues.data
    ?.filter(({ name, city }) => matches(`${name} ${city}`))
    .sort((a, b) => a.name.localeCompare(b.name));
  const emptiness = search ? "noMatch" : "none";

  function pick(selectedVenueId: string) {
    void settings.update({ selectedVenueId });
    startOver("/");
  }

  const header = (
    <>
      <Row justify="space-between" style={{ minHeight: sizes.touch }}>
        <Wordmark />
        {currentId !== null && (
          <IconButton icon="close" label={t("common.close")} onPress={goBack} />
        )}
      </Row>
      <Text role="heading" variant="page">
        {t("venues.title")}
      </Text>
      <Field kind="search" label={t("venues.search")} value={search} onChangeText={setSearch} />
    </>
  );

  return (
    <VenueTheme venue={HOUSE_BRAND}>
      <Screen
        title={t("venues.choose")}
        header={header}
        footer={
          !currentId && (
            <Button
              compact
              variant="text"
              label={t("staffSignIn.title")}
              onPress={() => router.push("/staff-sign-in")}
            />
          )
        }
      >
        <List
          items={found}
          renderItem={(venue) => (
            <VenueTheme venue={venue}>
              <VenueCard
                venue={venue}
                current={venue.id === currentId}
                onPress={() => pick(venue.id)}
              />
            </VenueTheme>
          )}
          empty={
            found ? (
              <EmptyState
                icon="search"
                title={t(`venues.${emptiness}.title`)}
                text={t(`venues.${emptiness}.text`)}
              />
            ) : (
              <NotLoaded load={venues} shape={[106, 106, 106]} />
            )
          }
        />
      </Screen>
    </VenueTheme>
  );
}
