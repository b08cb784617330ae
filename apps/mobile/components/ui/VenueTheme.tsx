import { useMemo, type ReactNode } from "react";
import { ThemeContext, useTheme } from "@/hooks/useTheme";
import { themeOf, type Brand } from "@/lib/design/theme";

/** Dresses what is inside in a venue's colours. Without a venue, it keeps those around it. */
export function VenueTheme({
  venue,
  children,
}: {
  venue: Brand | null | undefined;
  children: ReactNode;
}) {
  const outer = useTheme();
  const primaryColor = venue?.primaryColor;
  const accentColor = venue?.accentColor;
  const theme = useMemo(
    () => (primaryColor && accentColor ? themeOf({ primaryColor, accentColor }) : outer),
    [primaryColor, accentColor, outer],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
