import type { Pass } from "@banquette/domain/booking/pass";
import { isLive } from "@banquette/domain/model/booking";
import { Redirect, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGlide } from "@/hooks/useMotion";
import { useTheme } from "@/hooks/useTheme";
import { radii, space } from "@/lib/design/tokens";
import { ReminderHint } from "../pass/ReminderHint";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Fill } from "../ui/Fill";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Screen } from "../ui/Screen";
import { ScrollBody } from "../ui/ScrollBody";
import { Text } from "../ui/Text";
import { PassFacts } from "./PassFacts";

export function BookingConfirmedScreen({ pass }: { pass: Pass }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { accentFill } = useTheme();
  const { top } = useSafeAreaInsets();
  const disc = useGlide(1, { from: 0, springy: true });
  const tick = useGlide(1, { from: 0, springy: true, delay: 200 });
  if (!isLive(pass.booking)) return <Redirect href={`/booking/${pass.id}`} />;

  const footer = (
    <>
      <Button
        icon="qr-code"
        label={t("bookings.showPass")}
        onPress={() => router.replace(`/booking/${pass.id}`)}
      />
      <Button
        variant="text"
        label={t("bookings.confirmed.backToEvents")}
        onPress={() => router.dismissTo("/")}
      />
    </>
  );

  return (
    <Screen title={t("bookings.confirmed.title")} footer={footer}>
      <Column style={{ height: top }} />
      <ScrollBody>
        <Column justify="center" gap="xl" style={styles.body}>
          <Animated.View style={[styles.disc, { transform: [{ scale: disc }] }]}>
            <Fill colors={accentFill.gradient} />
            <Animated.View style={{ transform: [{ scale: tick }] }}>
              <Icon name="checkmark" size={72} color={accentFill.text} />
            </Animated.View>
          </Animated.View>
          <Column gap="sm">
            <Text role="heading" variant="heading" centred>
              {t("bookings.confirmed.title")}
            </Text>
            <Text ink="secondary" centred>
              {t("bookings.confirmed.text")}
            </Text>
          </Column>
          <Card style={styles.summary}>
            <Column>
              <Text variant="section">{pass.event?.title}</Text>
              <Text variant="meta" ink="secondary">
                {pass.venue?.name}
              </Text>
            </Column>
            <PassFacts pass={pass} />
          </Card>
          <ReminderHint />
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, paddingTop: space.xl },
  disc: {
    width: 128,
    height: 128,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    overflow: "hidden",
  },
  summary: { padding: space.gutter, gap: space.lg },
});
