import type { Venue } from "@banquette/domain/model/venue";
import { createEvent } from "@banquette/domain/setup/events/createEvent";
import { eventDetails } from "@banquette/domain/setup/events/details";
import { wallClockAt } from "@banquette/domain/setup/events/wallClock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useNow } from "@/hooks/useNow";
import { useZodForm } from "@/hooks/useZodForm";
import { Button } from "../../ui/Button";
import { Callout } from "../../ui/Callout";
import { Row } from "../../ui/Layout";
import { FormScreen } from "../FormScreen";
import { EventFields } from "./EventFields";

const BLANK = {
  title: "",
  description: "",
  address: "",
  coverUrl: "",
  opens: "23:00",
  closes: "05:00",
};

export function NewEventScreen({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const { date } = wallClockAt(useNow(), venue.timezone);
  const { control, handleSubmit, formState } = useZodForm(eventDetails, { ...BLANK, date });
  const request = useCommand(createEvent);
  const [publishing, setPublishing] = useState(false);
  const [uploading, setUploading] = useState(false);
  const [outcome, setOutcome] = useState<string | null>(null);

  const saving = (publish: boolean) => ({
    busy: request.sending && publish === publishing,
    disabled: uploading || (request.sending && publish !== publishing),
    onPress: handleSubmit(async (details) => {
      setPublishing(publish);
      const result = await request.send({ ...details, publish });
      if (result?.ok) setOutcome(t(publish ? "programme.published" : "manage.saved"));
    }),
  });

  return (
    <FormScreen
      title={t("programme.add")}
      parent="/manage/events"
      dirty={formState.isDirty}
      outcome={outcome}
      actions={
        <>
          <Callout text={request.error} />
          <Row>
            <Button fill variant="secondary" label={t("eventForm.saveDraft")} {...saving(false)} />
            <Button fill label={t("programme.publish")} {...saving(true)} />
          </Row>
        </>
      }
    >
      <EventFields control={control} venue={venue} onUploading={setUploading} />
    </FormScreen>
  );
}
