import type { Order, OrderStatus } from "@banquette/domain/model/order";
import { standingLines } from "@banquette/domain/service/ledger";
import { BAR_STEPS } from "@banquette/domain/service/setOrderStatus";
import { MINUTE } from "@banquette/domain/time";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useIsPending } from "@/hooks/useOutbox";
import { useTheme } from "@/hooks/useTheme";
import { radii, sizes, space } from "@/lib/design/tokens";
import { describeLine, STATUS_TONES } from "../orders/orderWords";
import { surfaces } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";
import { TicketAge } from "./TicketAge";

/** Longer than this on an offline phone, and the waiter may have fetched it by voice. */
const LATE_AFTER = MINUTE;

interface Props {
  order: Order;
  takenAt: string;
  onMove: (order: Order, to: OrderStatus) => unknown;
}

export const BarTicket = memo(function BarTicket({ order, takenAt, onMove }: Props) {
  const { t } = useTranslation();
  const tone = STATUS_TONES[order.status];
  const borderColor = useTheme()[tone].solid;
  const pending = useIsPending((command) => "orderId" in command && command.orderId === order.id);
  const { onward, back } = BAR_STEPS[order.status];

  return (
    <View style={styles.fill}>
      <Tappable
        label={null}
        disabled={!onward}
        onPress={() => onward && onMove(order, onward)}
        style={[surfaces.card, styles.fill, styles.ticket, { borderColor }]}
      >
        <Row justify="space-between" wrap>
          <Text variant="page" style={styles.label}>
            {order.tableLabel}
          </Text>
          <TicketAge since={order.createdAt} />
        </Row>
        <Column gap="xs" style={styles.fill}>
          {standingLines(order).map((line, index) => (
            <Text key={index} variant="section">
              {describeLine(line)}
            </Text>
          ))}
          {order.note !== "" && (
            <Text variant="title" ink="caution">
              {t("orders.quoted", { note: order.note })}
            </Text>
          )}
        </Column>
        <Row wrap gap="xs" style={styles.foot}>
          <Tag tone={tone} label={t(`orders.status.${order.status}`)} />
          <Tag icon="person" label={order.nickname || t("orders.fromTable")} />
          {order.receivedAt - order.createdAt > LATE_AFTER && (
            <Tag tone="bad" icon="time" label={t("bar.late", { time: takenAt })} />
          )}
          {pending && <Tag tone="caution" icon="cloud-upload" label={t("sync.pending")} />}
        </Row>
      </Tappable>
      {back && (
        <View style={styles.recall}>
          <IconButton
            icon="arrow-undo"
            label={t("bar.recall", { label: order.tableLabel })}
            onPress={() => onMove(order, back)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  // A ready ticket cannot be pressed, and must still be read.
  ticket: {
    borderRadius: radii.field,
    borderWidth: 1.5,
    gap: space.sm,
    paddingBottom: space.sm,
    opacity: 1,
  },
  label: { flexShrink: 1 },
  foot: { minHeight: sizes.control, paddingRight: sizes.control, alignContent: "center" },
  recall: { position: "absolute", right: space.sm, bottom: space.sm },
});
