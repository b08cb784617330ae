import { groupPasses } from "@banquette/domain/booking/pass";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/hooks/useApp";
import { useNow } from "@/hooks/useNow";
import { usePasses } from "@/hooks/usePasses";
import { EmptyState } from "../ui/EmptyState";
import { List } from "../ui/List";
import { NotLoaded } from "../ui/NotLoaded";
import { Screen } from "../ui/Screen";
import { Segmented } from "../ui/Segmented";
import { VenueTheme } from "../ui/VenueTheme";
import { VenueHeader } from "../venues/VenueHeader";
import { BookingCard } from "./BookingCard";
import { SignInPrompt } from "./SignInPrompt";

const PERIODS = ["upcoming", "past"] as const;

export function MyBookingsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAccount();
  const passes = usePasses();
  const now = useNow();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>("upcoming");

  const header = (
    <VenueHeader title={t("bookings.title")}>
      {account && (
        <Segmented
          options={PERIODS.map((value) => ({ value, label: t(`bookings.${value}.label`) }))}
          value={period}
          onChange={setPeriod}
        />
      )}
    </VenueHeader>
  );
  const whenSignedIn = passes.data ? (
    <EmptyState
      icon="ticket"
      title={t(`bookings.${period}.noneTitle`)}
      text={t(`bookings.${period}.noneText`)}
      action={{ label: t("bookings.browse"), onPress: () => router.navigate("/") }}
    />
  ) : (
    <NotLoaded load={passes} shape={[132, 132]} />
  );

  return (
    <Screen title={t("bookings.title")} header={header}>
      <List
        items={passes.data && groupPasses(passes.data, now)[period]}
        renderItem={(pass) => (
          <VenueTheme venue={pass.venue}>
            <BookingCard pass={pass} onPress={() => router.push(`/booking/${pass.id}`)} />
          </VenueTheme>
        )}
        empty={account ? whenSignedIn : <SignInPrompt />}
      />
    </Screen>
  );
}
