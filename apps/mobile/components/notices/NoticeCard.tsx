import type { Notice, NoticeKind } from "@banquette/domain/model/notice";
import type { Venue } from "@banquette/domain/model/venue";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useVenueTime } from "@/hooks/useFormat";
import type { Tone } from "@/lib/design/theme";
import { surfaces } from "../ui/Card";
import type { IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { useLargeText } from "../ui/useLargeText";

const LOOKS: Record<NoticeKind, { icon: IconName; tone: Tone }> = {
  booking_confirmed: { icon: "checkmark-circle", tone: "good" },
  event_moved: { icon: "time", tone: "caution" },
  event_cancelled: { icon: "close-circle", tone: "bad" },
  cancelled_by_venue: { icon: "close-circle", tone: "bad" },
  no_show: { icon: "hourglass", tone: "caution" },
};

interface Props {
  notice: Notice;
  venue: Venue | undefined;
  onPress: () => void;
}

export function NoticeCard({ notice, venue, onPress }: Props) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const time = useVenueTime(venue);
  const when = (at: number) => t("notices.when", { day: time.day(at), time: time.time(at) });
  const isUnread = notice.readAt === null;

  return (
    <Tappable label={null} onPress={onPress} style={[surfaces.card, styles.card]}>
      {!largeText && <IconTile {...LOOKS[notice.kind]} />}
      <Column fill gap="xs">
        <Row>
          <Column fill>
            {venue && (
              <Text variant="label" ink="accent" numberOfLines={1}>
                {venue.name}
              </Text>
            )}
          </Column>
          {isUnread && <Tag tone="solid" label={t("notices.unread")} />}
        </Row>
        <Text variant="row">{t(`notices.kinds.${notice.kind}.title`)}</Text>
        <Text variant="strongMeta">{notice.eventTitle}</Text>
        <Text ink={isUnread ? "copy" : "secondary"}>
          {t(`notices.kinds.${notice.kind}.text`, {
            table: notice.tableLabel,
            start: when(notice.startsAt),
          })}
        </Text>
        <Text variant="meta" ink="secondary">
          {when(notice.createdAt)}
        </Text>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start" },
});
