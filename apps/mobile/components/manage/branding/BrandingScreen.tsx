import type { Venue } from "@banquette/domain/model/venue";
import { venueDetails } from "@banquette/domain/setup/venue/details";
import { editVenue } from "@banquette/domain/setup/venue/editVenue";
import { useState } from "react";
import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCommand } from "@/hooks/useCommand";
import { useRegion } from "@/hooks/useFormat";
import { useZodForm } from "@/hooks/useZodForm";
import { Callout } from "../../ui/Callout";
import { FormField } from "../../ui/FormField";
import { Panes } from "../../ui/Panes";
import { FormScreen } from "../FormScreen";
import { PictureField } from "../PictureField";
import { BrandPreview } from "./BrandPreview";
import { ColorField } from "./ColorField";
import { TimeZoneField } from "./TimeZoneField";

export function BrandingScreen({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const [before] = useState(venue);
  const form = useZodForm(venueDetails(useRegion()), before);
  const { control } = form;
  const typed = { ...before, ...useWatch({ control }) };
  const request = useCommand(editVenue);

  return (
    <FormScreen
      title={t("manage.branding.title")}
      parent="/manage"
      form={form}
      request={request}
      saves={[
        {
          label: t("common.save"),
          outcome: t("manage.saved"),
          send: (after) => request.send({ before, after }),
        },
      ]}
    >
      <Panes
        first={
          <>
            <FormField control={control} name="name" label={t("branding.name")} />
            <FormField control={control} name="city" label={t("branding.city")} />
            <FormField control={control} name="address" label={t("branding.address")} />
            <FormField
              control={control}
              name="phone"
              kind="phone"
              label={t("branding.phone")}
              hint={t("branding.phoneHint")}
            />
            <Controller
              control={control}
              name="timezone"
              render={({ field }) => (
                <TimeZoneField value={field.value} onChange={field.onChange} />
              )}
            />
            <Callout
              tone="caution"
              text={typed.timezone !== before.timezone && t("timeZone.changed")}
            />
            <PictureField
              control={control}
              name="logoUrl"
              use="logo"
              label={t("branding.logo")}
              hint={t("branding.logoHint")}
              venueName={typed.name}
            />
          </>
        }
        second={
          <>
            <BrandPreview typed={typed} saved={before} />
            <ColorField control={control} name="primaryColor" />
            <ColorField control={control} name="accentColor" />
          </>
        }
      />
    </FormScreen>
  );
}
