import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Door } from "@/hooks/useDoor";
import { useVenueTime } from "@/hooks/useFormat";
import { useIsPending } from "@/hooks/useOutbox";
import { useNight } from "@/hooks/useStaff";
import { useVenue } from "@/hooks/useVenue";
import { colors, COMPACT_TEXT_SCALE, space } from "@/lib/design/tokens";
import { undoable, type Verdict } from "@/lib/verdict";
import { Card } from "../ui/Card";
import { Icon, type IconName } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { Text, type Ink } from "../ui/Text";
import { useShortScreen } from "../ui/useShortScreen";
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
  const isShort = useShortScreen();
  const { tone, icon, text } = verdictLook(verdict, t);
  const entry = undoable(verdict);
  const lastEntry = verdict.kind === "already_entered" ? booking?.admissions.at(-1) : undefined;

  return (
    <Card style={[styles.card, { borderColor: colors[tone] }]}>
      <Row>
        <Column key={verdict.turn} fill role="alert" aria-label={t("door.lastScan")}>
          <Row>
            <Icon name={icon} size={26} ink={tone} />
            <Column fill>
              <Text variant="section" ink={tone} maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
                {text}
              </Text>
            </Column>
          </Row>
          {booking && (
            <Text
              variant="row"
              numberOfLines={isShort && lastEntry ? 1 : 2}
              maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
            >{`${t("plan.table", { label: booking.tableLabel })} · ${booking.guestName}`}</Text>
          )}
          {lastEntry && (
            <Text
              variant="meta"
              ink="copy"
              numberOfLines={isShort ? 1 : 2}
              maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
            >
              {t("door.lastEntry", {
                time: time.time(lastEntry.createdAt),
                nickname: lastEntry.nickname,
              })}
            </Text>
          )}
          {verdict.kind === "undone" && !!booking?.entriesCount && (
            <Text variant="meta" ink="copy" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
              {t("door.stillIn", { tally: `${booking.entriesCount}/${booking.partySize}` })}
            </Text>
          )}
          {verdict.kind === "not_saved" && (
            <Text variant="meta" ink="copy">
              {t("refusal.not_saved")}
            </Text>
          )}
          {tone === "good" && pending && (
            <SyncNote ink="caution" icon="cloud-upload" text={t("sync.pending")} />
          )}
          {tone === "bad" && verdict.offline && (
            <SyncNote ink="secondary" icon="cloud-offline" text={t("door.fromStoredList")} />
          )}
        </Column>
        {entry && (
          <IconButton
            // A new control for each entry, so that a double tap undoes only one.
            key={`undo-${entry.turn}`}
            icon="arrow-undo"
            label={t("door.undo")}
            onPress={() => door.takeBack(entry, booking)}
          />
        )}
      </Row>
      {verdict.kind === "undecided" && <UnknownCodeChoice verdict={verdict} door={door} />}
      {booking && <PartyActions verdict={verdict} booking={booking} door={door} />}
    </Card>
  );
}

function SyncNote({ icon, ink, text }: { icon: IconName; ink: Ink; text: string }) {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} ink={ink} />
      <Text variant="strongMeta" ink={ink} maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
});
