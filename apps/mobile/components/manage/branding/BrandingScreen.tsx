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
import { SubmitButton } from "../../ui/SubmitButton";
import { FormScreen } from "../FormScreen";
import { PictureField } from "../PictureField";
import { BrandPreview } from "./BrandPreview";
import { ColorField } from "./ColorField";
import { TimeZoneField } from "./TimeZoneField";

export function BrandingScreen({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const [before] = useState(venue);
  const { control, handleSubmit, formState } = useZodForm(venueDetails(useRegion()), before);
  const typed = { ...before, ...useWatch({ control }) };
  const request = useCommand(editVenue);
  const [uploading, setUploading] = useState(false);
  const [outcome, setOutcome] = useState<string | null>(null);

  const save = handleSubmit(async (after) => {
    if ((await request.send({ before, after }))?.ok) setOutcome(t("manage.saved"));
  });

  return (
    <FormScreen
      title={t("manage.branding.title")}
      parent="/manage"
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
            <Controller
              control={control}
              name="logoUrl"
              render={({ field }) => (
                <PictureField
                  use="logo"
                  label={t("branding.logo")}
                  hint={t("branding.logoHint")}
                  venueName={typed.name}
                  value={field.value}
                  onChange={field.onChange}
                  onBusy={setUploading}
                />
              )}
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
