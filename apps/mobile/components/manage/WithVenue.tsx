import type { Venue } from "@banquette/domain/model/venue";
import type { ComponentType } from "react";
import { useVenue } from "@/hooks/useVenue";
import { LoadingScreen } from "../shell/LoadingScreen";

/** Loads the manager's own venue for a screen. */
export function WithVenue({ screen: VenueScreen }: { screen: ComponentType<{ venue: Venue }> }) {
  const load = useVenue();
  if (!load.data) return <LoadingScreen parent="/staff/shift" load={load} shape={[180, 300]} />;
  return <VenueScreen venue={load.data} />;
}
