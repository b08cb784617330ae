import { detailsOf, eventDetails } from "@banquette/domain/setup/events/details";
import { editEvent } from "@banquette/domain/setup/events/editEvent";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useZodForm } from "@/hooks/useZodForm";
import type { EventAtVenue } from "../../events/WithEvent";
import { FormScreen } from "../FormScreen";
import { EventFields } from "./EventFields";

export function EditEventScreen({ event, venue }: EventAtVenue) {
  const { t } = useTranslation();
  const [before] = useState(() => detailsOf(event, venue.timezone));
  const form = useZodForm(eventDetails, before);
  const request = useCommand(editEvent);

  return (
    <FormScreen
      title={t("programme.edit")}
      parent={`/manage/events/${event.id}`}
      form={form}
      request={request}
      saves={[
        {
          label: t("common.save"),
          outcome: t("manage.saved"),
          send: (after) => request.send({ eventId: event.id, before, after }),
        },
      ]}
    >
      <EventFields
        control={form.control}
        venue={venue}
        announced={event.status === "published" ? before : undefined}
      />
    </FormScreen>
  );
}
