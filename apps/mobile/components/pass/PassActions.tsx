import { guestMayCancel } from "@banquette/domain/booking/cancelBooking";
import type { Pass } from "@banquette/domain/booking/pass";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "@/hooks/useNow";
import { deferred, type Screens } from "../shell/deferred";
import { Button } from "../ui/Button";
import { Row } from "../ui/Layout";
import { SharePassButton } from "./SharePassButton";

const EditPartySheet = deferred((screens, props: ComponentProps<Screens["EditPartySheet"]>) => (
  <screens.EditPartySheet {...props} />
));

export function PassActions({ pass }: { pass: Pass }) {
  const { t } = useTranslation();
  const now = useNow();
  const [editing, setEditing] = useState(false);
  const { booking, event } = pass;
  return (
    <Row wrap justify="space-around">
      <SharePassButton compact variant="text" pass={pass} />
      {event && guestMayCancel(booking, event, now) && (
        <Button
          compact
          variant="text"
          icon="people"
          label={t("pass.party.action")}
          onPress={() => setEditing(true)}
        />
      )}
      {editing && <EditPartySheet booking={booking} onClose={() => setEditing(false)} />}
    </Row>
  );
}
