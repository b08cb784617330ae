import type { ComponentProps } from "react";
import { deferred, type Screens } from "./deferred";

export const CancelBookingSheet = deferred(
  (screens, props: ComponentProps<Screens["CancelBookingSheet"]>) => (
    <screens.CancelBookingSheet {...props} />
  ),
);

export const EditPartySheet = deferred(
  (screens, props: ComponentProps<Screens["EditPartySheet"]>) => (
    <screens.EditPartySheet {...props} />
  ),
);

export const SharePassSheet = deferred(
  (screens, props: ComponentProps<Screens["SharePassSheet"]>) => (
    <screens.SharePassSheet {...props} />
  ),
);
