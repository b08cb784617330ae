import type { Order } from "@banquette/domain/model/order";
import { standingLines } from "@banquette/domain/service/ledger";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMoney } from "@/hooks/useFormat";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { describeLine, describeOrder, STATUS_TONES } from "./orderWords";

interface Props {
  order: Order;
  /** When it was taken, on the venue's clock. */
  time: string;
  children?: ReactNode;
}

export function OrderCard({ order, time, children }: Props) {
  const { t } = useTranslation();
  const money = useMoney();
  const isLiveSale = order.kind === "sale" && standingLines(order).length > 0;

  return (
    <Card role="article">
      <Row wrap gap="xs">
        {isLiveSale ? (
          <Tag tone={STATUS_TONES[order.status]} label={t(`orders.status.${order.status}`)} />
        ) : (
          <Tag label={order.kind === "sale" ? t("orders.voided") : describeOrder(order, t)} />
        )}
        {isLiveSale && order.paid && <Tag tone="good" icon="checkmark" label={t("orders.paid")} />}
        <Text variant="section" style={{ marginLeft: "auto" }}>
          {money.exact(order.totalCents)}
        </Text>
      </Row>
      <Column>
        {order.lines
          .filter(({ name }) => name !== "")
          .map((line, index) => (
            <Text key={index} variant="row">
              {describeLine(line)}
            </Text>
          ))}
        {order.note !== "" && <Text ink="copy">{t("orders.quoted", { note: order.note })}</Text>}
        <Text
          variant="meta"
          ink="secondary"
        >{`${time} · ${order.nickname || t("orders.fromTable")}`}</Text>
      </Column>
      {children}
    </Card>
  );
}
