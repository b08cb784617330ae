import type { Pass } from "@banquette/domain/booking/pass";
import { useLocalSearchParams } from "expo-router";
import { useEffect } from "react";
import type { ComponentType } from "react";
import { useTranslation } from "react-i18next";
import { useAccount, useApp, useSetting } from "@/hooks/useApp";
import { useIsOverdue } from "@/hooks/useIsOverdue";
import { usePasses } from "@/hooks/usePasses";
import { LoadingScreen } from "../shell/LoadingScreen";
import { NotFoundScreen } from "../shell/NotFoundScreen";
import { BackHeader } from "../ui/BackHeader";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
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
  const { settings } = useApp();
  const hasVenue = useSetting("selectedVenueId") !== null;
  const venueId = pass?.booking.venueId;
  // Behind a link on a new device, Back would otherwise lead to the venue picker.
  useEffect(() => {
    if (venueId && !hasVenue) void settings.update({ selectedVenueId: venueId });
  }, [settings, venueId, hasVenue]);

  if (!account) {
    return (
      <Screen title={t("bookings.title")} header={<BackHeader parent="/bookings" />}>
        <ScrollBody>
          <SignInPrompt />
        </ScrollBody>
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
