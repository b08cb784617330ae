import type { Order } from "@banquette/domain/model/order";
import { standingLines } from "@banquette/domain/service/ledger";
import type { TFunction } from "i18next";

export const STATUS_TONES = {
  new: "info",
  preparing: "caution",
  ready: "good",
  served: "neutral",
} as const;

export const describeLine = ({ qty, name }: { qty: number; name: string }) => `${qty} × ${name}`;

export const describeOrder = (order: Order, t: TFunction) =>
  order.kind === "sale"
    ? standingLines(order).map(describeLine).join("\n")
    : t(`orders.kind.${order.kind}`);

export const newestFirst = (orders: Order[]) =>
  [...orders].sort((a, b) => b.createdAt - a.createdAt);
