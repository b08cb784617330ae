import { uniq } from "es-toolkit/array/uniq";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { useAccount, useOnline } from "@/hooks/useApp";
import { useLiveDocs } from "@/hooks/useLive";
import { useNotices } from "@/hooks/useNotices";
import { venueById } from "@/lib/firebase/queries/catalogue";
import { BackHeader } from "../ui/BackHeader";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { List } from "../ui/List";
import { NotLoaded } from "../ui/NotLoaded";
import { Screen } from "../ui/Screen";
import { VenueTheme } from "../ui/VenueTheme";
import { NoticeCard } from "./NoticeCard";

export function NoticesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAccount();
  const online = useOnline();
  const { unread, markRead, ...notices } = useNotices();
  const venues = useLiveDocs(
    uniq(notices.data?.map(({ venueId }) => venueId) ?? []).map(venueById),
  );
  // A time means nothing until its venue's time zone is known.
  const items = venues.loading ? undefined : notices.data;

  const none = (
    <EmptyState
      icon="notifications"
      title={t("notices.none.title")}
      text={t("notices.none.text")}
      action={
        account
          ? { label: t("bookings.browse"), onPress: () => router.dismissTo("/") }
          : { label: t("signIn.action"), onPress: () => router.push("/sign-in") }
      }
    />
  );
  const markAll = unread.length > 0 && (
    <Button
      variant="secondary"
      icon="checkmark-done"
      label={t("notices.markAll")}
      disabled={!online}
      onPress={() => unread.forEach(markRead)}
    />
  );

  return (
    <Screen
      title={t("notices.title")}
      header={<BackHeader title={t("notices.title")} parent="/" />}
      footer={markAll}
    >
      <List
        items={items}
        renderItem={(notice) => (
          <VenueTheme venue={venues.byId.get(notice.venueId)}>
            <NoticeCard
              notice={notice}
              venue={venues.byId.get(notice.venueId)}
              onPress={() => {
                markRead(notice);
                router.push(`/booking/${notice.bookingId}`);
              }}
            />
          </VenueTheme>
        )}
        empty={items || !account ? none : <NotLoaded load={notices} shape={[148, 148, 148]} />}
      />
    </Screen>
  );
}
