import { useTranslation } from "react-i18next";
import type { Door } from "@/hooks/useDoor";
import { useVenueTime } from "@/hooks/useFormat";
import { useIsPending } from "@/hooks/useOutbox";
import { useNight } from "@/hooks/useStaff";
import { useVenue } from "@/hooks/useVenue";
import { colors } from "@/lib/design/tokens";
import type { Verdict } from "@/lib/verdict";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { PartyActions } from "./PartyActions";
import { UnknownCodeChoice } from "./UnknownCodeChoice";
import { verdictLook } from "./verdictLook";

export function VerdictCard({ verdict, door }: { verdict: Verdict; door: Door }) {
  const { t } = useTranslation();
  const time = useVenueTime(useVenue().data);
  const booking = useNight(({ bookings }) =>
    bookings.find(({ id }) => id === verdict.party?.bookingId),
  );
  const pending = useIsPending(({ id }) => verdict.ids.includes(id));
  const { tone, icon, text } = verdictLook(verdict, t);
  const lastEntry = verdict.kind === "already_entered" ? booking?.admissions.at(-1) : undefined;

  return (
    <Card style={{ borderColor: colors[tone] }}>
      <Row>
        <Column key={verdict.turn} fill role="alert" aria-label={t("door.lastScan")}>
          <Row>
            <Icon name={icon} size={26} ink={tone} />
            <Column fill>
              <Text variant="section" ink={tone}>
                {text}
              </Text>
            </Column>
          </Row>
          {booking && (
            <Text
              variant="row"
              numberOfLines={2}
            >{`${t("plan.table", { label: booking.tableLabel })} · ${booking.guestName}`}</Text>
          )}
          {lastEntry && (
            <Text variant="meta" ink="copy">
              {t("door.lastEntry", {
                time: time.time(lastEntry.createdAt),
                nickname: lastEntry.nickname,
              })}
            </Text>
          )}
          {verdict.kind === "not_saved" && (
            <Text variant="meta" ink="copy">
              {t("refusal.not_saved")}
            </Text>
          )}
          <Row>
            {tone === "good" && pending && (
              <Tag tone="caution" icon="cloud-upload" label={t("sync.pending")} />
            )}
            {tone === "bad" && verdict.offline && (
              <Tag icon="cloud-offline" label={t("door.fromStoredList")} />
            )}
          </Row>
        </Column>
        {verdict.kind === "valid" && (
          <IconButton
            icon="arrow-undo"
            label={t("door.undo")}
            onPress={() => door.takeBack(verdict, booking)}
          />
        )}
      </Row>
      {verdict.kind === "undecided" && <UnknownCodeChoice verdict={verdict} door={door} />}
      {booking && <PartyActions verdict={verdict} booking={booking} door={door} />}
    </Card>
  );
}
