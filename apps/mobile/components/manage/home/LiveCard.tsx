import type { Venue } from "@banquette/domain/model/venue";
import { setVenueLive } from "@banquette/domain/setup/venue/setVenueLive";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { Button } from "../../ui/Button";
import { ConfirmSheet } from "../../ui/ConfirmSheet";
import { Column } from "../../ui/Layout";
import { StatusCard } from "./StatusCard";

export function LiveCard({ venue: { name } }: { venue: Venue }) {
  const { t } = useTranslation();
  const request = useCommand(setVenueLive);
  const [asking, setAsking] = useState(false);

  return (
    <StatusCard status="live" name={name}>
      <Column align="flex-start">
        <Button
          compact
          variant="secondary"
          icon="eye-off"
          label={t("manage.hide.action")}
          onPress={() => setAsking(true)}
        />
      </Column>
      {asking && (
        <ConfirmSheet
          title={t("manage.hide.title", { name })}
          text={t("manage.hide.text")}
          confirmLabel={t("manage.hide.action")}
          request={request}
          onConfirm={() => request.send({ live: false })}
          onClose={() => setAsking(false)}
        />
      )}
    </StatusCard>
  );
}
