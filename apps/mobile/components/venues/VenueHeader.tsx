import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAccount } from "@/hooks/useApp";
import { useVenue } from "@/hooks/useVenue";
import { PINNED_TEXT_SCALE, sizes, space } from "@/lib/design/tokens";
import { NoticeBell } from "../notices/NoticeBell";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { VenueLogo } from "./VenueLogo";

/** The top of each guest tab: the venue, which a tap switches, above the page's title. */
export function VenueHeader({ title, children }: { title: string; children?: ReactNode }) {
  const { t } = useTranslation();
  const router = useRouter();
  const account = useAccount();
  const { data: venue, status } = useVenue();
  const name = venue?.name ?? t(status === "connecting" ? "common.loading" : "venues.choose");

  return (
    <>
      <Row justify="space-between">
        <Tappable
          label={t("venues.switchFrom", { name })}
          onPress={() => router.push("/venues")}
          style={styles.venue}
        >
          {venue && <VenueLogo venue={venue} size={40} />}
          <Text
            variant="row"
            numberOfLines={1}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            style={styles.name}
          >
            {name}
          </Text>
          <Icon name="chevron-down" size={16} ink="secondary" />
        </Tappable>
        {account && <NoticeBell />}
      </Row>
      <Text role="heading" variant="page">
        {title}
      </Text>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  venue: {
    flexShrink: 1,
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  name: { flexShrink: 1 },
});
