import { detailsOf, eventDetails } from "@banquette/domain/setup/events/details";
import { editEvent } from "@banquette/domain/setup/events/editEvent";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useZodForm } from "@/hooks/useZodForm";
import type { EventAtVenue } from "../../events/WithEvent";
import { SubmitButton } from "../../ui/SubmitButton";
import { FormScreen } from "../FormScreen";
import { EventFields } from "./EventFields";

export function EditEventScreen({ event, venue }: EventAtVenue) {
  const { t } = useTranslation();
  const [before] = useState(() => detailsOf(event, venue.timezone));
  const { control, handleSubmit, formState } = useZodForm(eventDetails, before);
  const request = useCommand(editEvent);
  const [uploading, setUploading] = useState(false);
  const [outcome, setOutcome] = useState<string | null>(null);

  const save = handleSubmit(async (after) => {
    const result = await request.send({ eventId: event.id, before, after });
    if (result?.ok) setOutcome(t("manage.saved"));
  });

  return (
    <FormScreen
      title={t("programme.edit")}
      parent={`/manage/events/${event.id}`}
      dirty={formState.isDirty}
      outcome={outcome}
      actions={
        <SubmitButton
          label={t("common.save")}
          request={request}
          disabled={uploading}
          onPress={save}
        />
      }
    >
      <EventFields
        control={control}
        venue={venue}
        announced={event.status === "published" ? before : undefined}
        onUploading={setUploading}
      />
    </FormScreen>
  );
}
