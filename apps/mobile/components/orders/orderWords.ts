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

export function describeOrder(order: Order, t: TFunction) {
  const { kind, totalCents } = order;
  if (kind === "sale") return standingLines(order).map(describeLine).join("\n");
  return t(`orders.kind.${kind === "comp" && totalCents > 0 ? "reversedComp" : kind}`);
}

export const newestFirst = (orders: Order[]) =>
  [...orders].sort((a, b) => b.createdAt - a.createdAt);
