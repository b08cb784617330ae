import type { Booking } from "@banquette/domain/model/booking";
import { callWaiter, cooldownLeft, openCall } from "@banquette/domain/service/callWaiter";
import { SECOND } from "@banquette/domain/time";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useCommand } from "@/hooks/useCommand";
import { useNow } from "@/hooks/useNow";
import { useTheme } from "@/hooks/useTheme";
import { colors, space } from "@/lib/design/tokens";
import { stopwatch } from "@/lib/i18n/format";
import { Callout } from "../ui/Callout";
import { surfaces } from "../ui/Card";
import { Fill } from "../ui/Fill";
import { Icon } from "../ui/Icon";
import { Column } from "../ui/Layout";
import { Pulse } from "../ui/Pulse";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

export function CallWaiterButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { accent, accentFill } = useTheme();
  const request = useCommand(callWaiter);
  const wait = cooldownLeft(booking, useNow(SECOND));
  const state = openCall(booking) ? "calling" : wait > 0 ? "answered" : "idle";
  const isIdle = state === "idle";
  const color = isIdle ? accentFill.text : colors.text;
  const title = t(`service.call.${state}.title`, {
    nickname: booking.lastCall?.ackNickname || t("service.aWaiter"),
  });
  useAnnouncement(!isIdle && title);

  return (
    <>
      <Tappable
        label={null}
        disabled={!isIdle}
        onPress={() => request.send({ bookingId: booking.id })}
        style={[surfaces.card, styles.button, state === "calling" && { borderColor: accent.solid }]}
      >
        {isIdle && <Fill colors={accentFill.gradient} />}
        {request.sending ? (
          <ActivityIndicator aria-hidden size="large" color={color} />
        ) : (
          <Pulse active={state === "calling"}>
            <Icon
              name={state === "answered" ? "walk" : "hand-left"}
              size={36}
              color={isIdle ? color : accent.text}
            />
          </Pulse>
        )}
        <Column fill>
          <Text variant="section" color={color} aria-live="polite">
            {title}
          </Text>
          <Text color={color}>{t(`service.call.${state}.text`, { wait: stopwatch(wait) })}</Text>
        </Column>
      </Tappable>
      <Callout text={isIdle && request.reason !== "call_open" && request.error} />
    </>
  );
}

const styles = StyleSheet.create({
  // While it cannot be pressed it is the call's status, so it is not dimmed.
  button: {
    minHeight: 104,
    padding: space.xl,
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    opacity: 1,
  },
});
