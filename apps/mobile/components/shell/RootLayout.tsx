import { DarkTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useAccount, useApp } from "@/hooks/useApp";
import { useVenue } from "@/hooks/useVenue";
import { colors } from "@/lib/design/tokens";
import { clearSharedFiles } from "@/lib/device/shareFile";
import { AppFrame } from "../ui/AppFrame";
import { VenueTheme } from "../ui/VenueTheme";
import { PrefetchScreens } from "./deferred";
import { GuestBackground } from "./GuestBackground";
import { ScreenStack } from "./ScreenStack";
import { ScreenUsage } from "./ScreenUsage";
import { ToastHost } from "./ToastHost";

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.ground },
};

export function RootLayout() {
  const { Overlay } = useApp().services;
  const account = useAccount();
  const { data: venue } = useVenue();
  // Also at a signed-out launch, which finishes a sign-out that was cut short.
  useEffect(() => {
    if (!account) clearSharedFiles();
  }, [account]);

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <VenueTheme venue={venue}>
        <StatusBar style="light" />
        <AppFrame>
          <ScreenStack />
          <ToastHost />
          {Overlay && <Overlay />}
        </AppFrame>
        <PrefetchScreens />
        <ScreenUsage />
        {account && !account.staff && <GuestBackground />}
      </VenueTheme>
    </ThemeProvider>
  );
}
