import { isLive, type Booking } from "@banquette/domain/model/booking";
import { cooldownLeft, openCall } from "@banquette/domain/service/callWaiter";
import { useTranslation } from "react-i18next";
import { useAct } from "@/hooks/useAct";
import { useNow } from "@/hooks/useNow";
import { useIsPending } from "@/hooks/useOutbox";
import { useTheme } from "@/hooks/useTheme";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Elapsed } from "../ui/Elapsed";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Layout";
import { Pulse } from "../ui/Pulse";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";

export function CallCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { caution } = useTheme();
  const request = useAct("acknowledgeCall");
  const isRecent = cooldownLeft(booking, useNow()) > 0;
  const pending = useIsPending(
    (command) => "callId" in command && command.callId === booking.lastCall?.id,
  );
  const call = isLive(booking) ? openCall(booking) : null;

  if (!call) {
    const taken = t("table.callTaken", {
      nickname: booking.lastCall?.ackNickname || t("service.aWaiter"),
    });
    return (
      <Callout
        tone="good"
        text={isRecent && (pending ? `${taken} · ${t("sync.pending")}` : taken)}
      />
    );
  }
  return (
    <Card style={{ borderColor: caution.solid, backgroundColor: caution.tint }}>
      <Row>
        <Pulse>
          <Icon name="hand-left" size={24} ink="caution" />
        </Pulse>
        <Text variant="section" ink="caution">
          {t("recap.calling")} <Elapsed since={call.createdAt} />
        </Text>
      </Row>
      <SubmitButton
        label={t("table.acknowledge")}
        request={request}
        onPress={() => request.send({ callId: call.id })}
      />
    </Card>
  );
}
