import { isRunning } from "@banquette/domain/events/schedule";
import { mayActAs, staffRoleSchema, type StaffRole } from "@banquette/domain/model/profile";
import { shiftChoices, startShift } from "@banquette/domain/shift/startShift";
import { chunk } from "es-toolkit/array/chunk";
import { compact } from "es-toolkit/array/compact";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentEvents } from "@/hooks/useEvents";
import { useVenueTime } from "@/hooks/useFormat";
import { allOf } from "@/hooks/useLive";
import { useNow } from "@/hooks/useNow";
import { useProfile } from "@/hooks/useProfile";
import { useStaff } from "@/hooks/useStaff";
import { useStartShift } from "@/hooks/useStartShift";
import { useVenue } from "@/hooks/useVenue";
import { useZodForm } from "@/hooks/useZodForm";
import { EmptyState } from "../ui/EmptyState";
import { FormField } from "../ui/FormField";
import { Column, Row } from "../ui/Layout";
import { ChoiceRow, ListRow, RowGroup } from "../ui/ListRow";
import { NotLoaded } from "../ui/NotLoaded";
import { OptionTile } from "../ui/OptionTile";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { Section } from "../ui/Section";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { Tag } from "../ui/Tag";
import { useLargeText } from "../ui/useLargeText";
import { AccountRows } from "./AccountRows";
import { ROLE_ICONS } from "./roleIcons";
import { WorkplaceHeader } from "./WorkplaceHeader";

export function StartShiftScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const { venueId } = useStaff();
  const load = allOf({
    venue: useVenue(),
    profile: useProfile(),
    events: useCurrentEvents(venueId, now),
  });
  const { venue, profile, events = [] } = load.data ?? {};
  const time = useVenueTime(venue);
  const { request, start } = useStartShift();
  const { control, handleSubmit, reset } = useZodForm(startShift.fields.pick({ nickname: true }), {
    nickname: "",
  });
  const [picked, setPicked] = useState<{ eventId?: string; role?: StaffRole }>({});
  const [choosingEvent, setChoosingEvent] = useState(false);
  const largeText = useLargeText();

  const { open, suggested } = shiftChoices(events, now);
  const event = open.find(({ id }) => id === picked.eventId) ?? suggested;
  const roles = staffRoleSchema.options.filter((role) => profile && mayActAs(profile, role));
  const role = picked.role ?? roles.find((held) => held === profile?.role);
  const lastNickname = profile?.nickname ?? "";
  useEffect(
    () => reset({ nickname: lastNickname }, { keepDirtyValues: true }),
    [reset, lastNickname],
  );

  const submit = handleSubmit(
    ({ nickname }) => event && role && start({ eventId: event.id, role, nickname }),
  );
  const describe = (listed: (typeof open)[number]) => {
    const onNow = isRunning(listed, now) && t("events.onNow");
    return {
      title: listed.title,
      detail: compact([largeText && onNow, time.day(listed.startsAt), time.hours(listed)]).join(
        " · ",
      ),
      trailing: !largeText && !!onNow && <Tag tone="good" label={onNow} />,
    };
  };

  return (
    <Screen
      title={t("shift.title")}
      header={<WorkplaceHeader title={t("shift.title")} />}
      footer={event && <SubmitButton label={t("shift.start")} request={request} onPress={submit} />}
    >
      <ScrollBody>
        {!load.data && <NotLoaded load={load} shape={[74, 80, 56]} />}
        {load.data && !event && (
          <EmptyState icon="moon" title={t("shift.none.title")} text={t("shift.none.text")} />
        )}
        {event && (
          <>
            <Section label={t("shift.event")}>
              <RowGroup>
                <ListRow
                  {...describe(event)}
                  onPress={open.length > 1 ? () => setChoosingEvent(true) : undefined}
                />
              </RowGroup>
            </Section>
            <Section label={t("shift.role")}>
              <Column role="radiogroup" gap="sm">
                {chunk(roles, largeText ? 2 : 4).map((line) => (
                  <Row key={line.join()} align="stretch">
                    {line.map((offered) => (
                      <OptionTile
                        key={offered}
                        icon={ROLE_ICONS[offered]}
                        label={t(`staff.role.${offered}`)}
                        chosen={offered === role}
                        onPress={() => setPicked({ ...picked, role: offered })}
                      />
                    ))}
                  </Row>
                ))}
              </Column>
            </Section>
            <FormField
              control={control}
              name="nickname"
              label={t("shift.nickname")}
              hint={t("shift.nicknameHint")}
              onSubmitEditing={() => void submit()}
            />
          </>
        )}
        <AccountRows />
      </ScrollBody>
      {choosingEvent && (
        <Sheet title={t("shift.event")} onClose={() => setChoosingEvent(false)}>
          <RowGroup>
            {open.map((listed) => (
              <ChoiceRow
                key={listed.id}
                role="radio"
                checked={listed === event}
                onPress={() => {
                  setPicked({ ...picked, eventId: listed.id });
                  setChoosingEvent(false);
                }}
                {...describe(listed)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Screen>
  );
}
