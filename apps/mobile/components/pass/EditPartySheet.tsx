import { changeParty } from "@banquette/domain/booking/changeParty";
import { partySchema } from "@banquette/domain/booking/party";
import type { Booking } from "@banquette/domain/model/booking";
import { useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useApp } from "@/hooks/useApp";
import { useCommand } from "@/hooks/useCommand";
import { useLive } from "@/hooks/useLive";
import { useZodForm } from "@/hooks/useZodForm";
import { venueTables } from "@/lib/firebase/queries/catalogue";
import { PartyFields } from "../booking/PartyFields";
import { FormSheet } from "../ui/FormSheet";
import { NotLoaded } from "../ui/NotLoaded";
import { SubmitButton } from "../ui/SubmitButton";

export function EditPartySheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useApp();
  const tables = useLive(venueTables(booking.venueId));
  const table = tables.data?.find(({ id }) => id === booking.tableId);
  const [before] = useState({ partySize: booking.partySize, request: booking.request });
  const { control, handleSubmit } = useZodForm(partySchema, before);
  const { isDirty } = useFormState({ control });
  const request = useCommand(changeParty);

  const save = handleSubmit(async (after) => {
    if (!(await request.send({ bookingId: booking.id, before, after }))?.ok) return;
    toast.show("good", t("pass.party.saved"));
    onClose();
  });

  return (
    <FormSheet
      title={t("pass.party.title")}
      dirty={isDirty}
      onClose={onClose}
      footer={table && <SubmitButton label={t("common.save")} request={request} onPress={save} />}
    >
      {table ? (
        <PartyFields control={control} seats={table.seats} />
      ) : (
        <NotLoaded load={tables} shape={[56, 140]} />
      )}
    </FormSheet>
  );
}
