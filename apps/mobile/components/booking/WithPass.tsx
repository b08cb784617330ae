import type { Pass } from "@banquette/domain/booking/pass";
import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/hooks/useApp";
import { useIsOverdue } from "@/hooks/useIsOverdue";
import { usePasses } from "@/hooks/usePasses";
import { LoadingScreen } from "../shell/LoadingScreen";
import { NotFoundScreen } from "../shell/NotFoundScreen";
import { BackHeader } from "../ui/BackHeader";
import { Screen } from "../ui/Screen";
import { VenueTheme } from "../ui/VenueTheme";
import { SignInPrompt } from "./SignInPrompt";

/** Loads the route's booking for a screen, in the colours of its own venue. */
export function WithPass({ screen: PassScreen }: { screen: ComponentType<{ pass: Pass }> }) {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const account = useAccount();
  const passes = usePasses();
  const pass = passes.data?.find((candidate) => candidate.id === id);
  const overdue = useIsOverdue(!pass);

  if (!account) {
    return (
      <Screen title={t("bookings.title")} header={<BackHeader parent="/bookings" />}>
        <SignInPrompt />
      </Screen>
    );
  }
  if (!pass && overdue && passes.status === "live") return <NotFoundScreen />;
  if (!pass) return <LoadingScreen parent="/bookings" load={passes} shape={[560]} />;
  return (
    <VenueTheme venue={pass.venue}>
      <PassScreen pass={pass} />
    </VenueTheme>
  );
}
