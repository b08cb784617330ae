import type { Venue } from "@banquette/domain/model/venue";
import { createEvent } from "@banquette/domain/setup/events/createEvent";
import { eventDetails } from "@banquette/domain/setup/events/details";
import { wallClockAt } from "@banquette/domain/setup/events/wallClock";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useApp } from "@/hooks/useApp";
import { useCommand } from "@/hooks/useCommand";
import { useNow } from "@/hooks/useNow";
import { useZodForm } from "@/hooks/useZodForm";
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
  const { services } = useApp();
  const [eventId] = useState(() => services.newId());
  const { date } = wallClockAt(useNow(), venue.timezone);
  const form = useZodForm(eventDetails, { ...BLANK, date });
  const request = useCommand(createEvent);

  return (
    <FormScreen
      title={t("programme.add")}
      parent="/manage/events"
      form={form}
      request={request}
      saves={[
        {
          label: t("eventForm.saveDraft"),
          outcome: t("manage.saved"),
          send: (details) => request.send({ ...details, eventId, publish: false }),
        },
        {
          label: t("programme.publish"),
          outcome: t("programme.published"),
          send: (details) => request.send({ ...details, eventId, publish: true }),
        },
      ]}
    >
      <EventFields control={form.control} venue={venue} />
    </FormScreen>
  );
}
