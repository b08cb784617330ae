import { bookForGuest, callerDetails } from "@banquette/domain/floor/bookForGuest";
import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/hooks/useApp";
import { useCommand } from "@/hooks/useCommand";
import { useTables } from "@/hooks/useEvents";
import { useRegion } from "@/hooks/useFormat";
import { useNight, useWorkingNight } from "@/hooks/useStaff";
import { useZodForm } from "@/hooks/useZodForm";
import { PartySizeRow } from "../booking/PartySizeRow";
import { BackHeader } from "../ui/BackHeader";
import { Callout } from "../ui/Callout";
import { FormField } from "../ui/FormField";
import { LeaveGuard } from "../ui/LeaveGuard";
import { ChoiceRow, ListRow, RowGroup } from "../ui/ListRow";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { Section } from "../ui/Section";
import { SubmitButton } from "../ui/SubmitButton";
import { FreeTablePicker } from "./FreeTablePicker";
import { WalkInBookedScreen } from "./WalkInBookedScreen";

/** A booking for a phone caller or a walk-in, who has no account. */
export function WalkInScreen() {
  const { t } = useTranslation();
  const { venueId, eventId } = useWorkingNight().shift;
  const router = useRouter();
  const online = useOnline();
  const params = useLocalSearchParams<{ tableId?: string; bookingId?: string }>();
  const request = useCommand(bookForGuest);
  const { control, handleSubmit, formState } = useZodForm(callerDetails(useRegion()), {
    guestName: "",
    guestPhone: "",
    partySize: 2,
    request: "",
  });
  const { value: partySize, onChange: setPartySize } = useController({
    control,
    name: "partySize",
  }).field;
  const [tableId, setTableId] = useState(params.tableId);
  const [seatNow, setSeatNow] = useState(false);
  const [justBookedId, setJustBookedId] = useState<string>();
  // After a reload, an empty form would suggest that the booking was never made.
  const linkedId = useNight(
    (night) => night.bookings.find(({ id }) => id === params.bookingId)?.id,
  );
  const bookingId = justBookedId ?? linkedId;
  const table = useTables(venueId).data?.find(({ id }) => id === tableId);

  const book = handleSubmit(async (details) => {
    const result =
      table &&
      (await request.send({
        ...details,
        partySize: Math.min(details.partySize, table.seats),
        eventId,
        tableId: table.id,
        seatNow,
      }));
    if (!result?.ok) return;
    setJustBookedId(result.bookingId);
    router.setParams({ bookingId: result.bookingId });
  });
  if (bookingId) return <WalkInBookedScreen bookingId={bookingId} />;

  return (
    <Screen
      title={t("walkIn.title")}
      header={<BackHeader title={t("walkIn.title")} parent="/staff" />}
      footer={
        table && (
          <SubmitButton
            label={t(seatNow ? "walkIn.bookAndSeat" : "plan.confirm")}
            request={request}
            onPress={book}
          />
        )
      }
    >
      <ScrollBody>
        <Callout tone="caution" text={!online && t("walkIn.needsSignal")} />
        {table ? (
          <>
            <RowGroup>
              <ListRow
                icon="grid"
                title={t("plan.table", table)}
                detail={`${t(`plan.category.${table.category}`)} · ${t("plan.seats", { count: table.seats })}`}
                onPress={() => setTableId(undefined)}
              />
              <ChoiceRow
                role="switch"
                icon="enter"
                title={t("walkIn.seatNow")}
                detail={t("walkIn.seatNowHint")}
                checked={seatNow}
                onPress={() => setSeatNow(!seatNow)}
              />
            </RowGroup>
            <FormField control={control} name="guestName" kind="name" label={t("walkIn.name")} />
            <PartySizeRow
              value={Math.min(partySize, table.seats)}
              seats={table.seats}
              onChange={setPartySize}
            />
            <FormField control={control} name="guestPhone" kind="phone" label={t("walkIn.phone")} />
            <FormField
              control={control}
              name="request"
              kind="paragraph"
              label={t("plan.request")}
            />
          </>
        ) : (
          <Section label={t("plan.title")}>
            <FreeTablePicker partySize={1} chosenId={tableId} onChoose={setTableId} />
          </Section>
        )}
      </ScrollBody>
      <LeaveGuard dirty={formState.isDirty} />
    </Screen>
  );
}
