import type { Venue } from "@banquette/domain/model/venue";
import type { EventDetails } from "@banquette/domain/setup/events/details";
import {
  closingDate,
  wallHoursSchema,
  type WallHours,
} from "@banquette/domain/setup/events/wallClock";
import { Controller, useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCalendarDay } from "@/hooks/useCalendarDay";
import { Callout } from "../../ui/Callout";
import { DateTimeField } from "../../ui/DateTimeField";
import { FormField } from "../../ui/FormField";
import { Panes } from "../../ui/Panes";
import { Pair } from "../Pair";
import { PictureField } from "../PictureField";

interface Props {
  control: Control<EventDetails>;
  venue: Venue;
  /** The hours that guests have been shown, if any. */
  announced?: WallHours;
}

export function EventFields({ control, venue, announced }: Props) {
  const { t } = useTranslation();
  const calendarDay = useCalendarDay();
  const { data: hours } = wallHoursSchema.safeParse(useWatch({ control }));
  const span =
    hours &&
    t("eventForm.span", {
      ...hours,
      firstDay: calendarDay(hours.date),
      lastDay: calendarDay(closingDate(hours)),
      city: venue.city,
    });
  const moved =
    hours && announced && (hours.date !== announced.date || hours.opens !== announced.opens);

  const picker = (name: keyof WallHours) => (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <DateTimeField
          mode={name === "date" ? "date" : "time"}
          label={t(`eventForm.${name}`)}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    />
  );

  return (
    <Panes
      first={
        <>
          <FormField control={control} name="title" label={t("eventForm.title")} />
          {picker("date")}
          <Pair first={picker("opens")} second={picker("closes")} />
          <Callout tone="info" text={span} />
          <Callout tone="caution" text={moved && t("eventForm.moved")} />
        </>
      }
      second={
        <>
          <FormField
            control={control}
            name="description"
            kind="paragraph"
            label={t("eventForm.description")}
          />
          <PictureField
            control={control}
            name="coverUrl"
            use="cover"
            label={t("eventForm.cover")}
            hint={t("eventForm.coverHint")}
            venueName={venue.name}
          />
          <FormField
            control={control}
            name="address"
            label={t("eventForm.address")}
            placeholder={venue.address}
            hint={t("eventForm.addressHint")}
          />
        </>
      }
    />
  );
}
