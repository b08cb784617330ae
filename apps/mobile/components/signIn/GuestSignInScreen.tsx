import { hasContactDetails } from "@banquette/domain/booking/bookTable";
import { useEffect, useEffectEvent } from "react";
import { useAccount } from "@/hooks/useApp";
import { useGoBack } from "@/hooks/useGoBack";
import { useGuestSignIn } from "@/hooks/useGuestSignIn";
import { useProfile } from "@/hooks/useProfile";
import { LoadingScreen } from "../shell/LoadingScreen";
import { CodeStep } from "./CodeStep";
import { ContactStep } from "./ContactStep";
import { CredentialsStep } from "./CredentialsStep";

export function GuestSignInScreen() {
  const account = useAccount();
  const profile = useProfile();
  const flow = useGuestSignIn();
  const goBack = useGoBack("/");
  const isGuest = account !== null && !account.staff;
  const isDone = isGuest && !!profile.data && hasContactDetails(profile.data);
  const leave = useEffectEvent(goBack);
  useEffect(() => {
    if (isDone) leave();
  }, [isDone]);

  if (!isGuest)
    return flow.awaitingCode ? (
      <CodeStep flow={flow} email={flow.awaitingCode.email} />
    ) : (
      <CredentialsStep flow={flow} />
    );
  if (profile.data && !isDone) return <ContactStep profile={profile.data} />;
  return <LoadingScreen parent="/" load={profile} shape={[72, 56, 56]} />;
}
