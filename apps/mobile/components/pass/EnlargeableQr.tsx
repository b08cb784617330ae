import type { Booking } from "@banquette/domain/model/booking";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { EntryQr } from "../booking/EntryQr";
import { Icon } from "../ui/Icon";
import { Column, Row } from "../ui/Layout";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { Swipe } from "./Swipe";

export function EnlargeableQr({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const router = useRouter();
  const enlarge = () => router.navigate(`/booking/${booking.id}/code`);
  return (
    <Swipe direction="up" onSwipe={enlarge}>
      <Tappable label={t("pass.enlarge")} onPress={enlarge}>
        <Column gap="md" align="center">
          <Row justify="center" gap="xs">
            <Icon name="chevron-up" size={16} ink="secondary" />
            <Text variant="meta" ink="secondary" style={{ flexShrink: 1 }}>
              {t("pass.enlargeHint")}
            </Text>
          </Row>
          <EntryQr code={booking.entryCode} size={232} />
        </Column>
      </Tappable>
    </Swipe>
  );
}
