import type { TableCategory } from "@banquette/domain/model/floor";
import type { MenuTab } from "@banquette/domain/model/menuItem";
import type { OrderStatus } from "@banquette/domain/model/order";
import type { PaymentMethod } from "@banquette/domain/model/payment";
import { cycle } from "../stableId";

/** One thing that a party does, `minute` minutes after the doors opened. */
export type Step = { minute: number } & (
  | { does: "arrive"; people?: number }
  | { does: "order"; tab: MenuTab; status: OrderStatus; note?: string }
  | { does: "call" }
  | { does: "pay"; method: PaymentMethod }
);

export interface Party {
  category: TableCategory;
  size: number;
  request?: string;
  steps?: Step[];
}

const arrive = (minute: number, people?: number): Step => ({ does: "arrive", minute, people });
const call = (minute: number): Step => ({ does: "call", minute });
const pay = (minute: number, method: PaymentMethod): Step => ({ does: "pay", minute, method });
const order = (minute: number, tab: MenuTab, status: OrderStatus = "served", note = ""): Step => ({
  does: "order",
  minute,
  tab,
  status,
  note,
});

// In each list, the first party is the test guest's on a night that she attends.

/** What is still open is timed back from `now`, the current minute, so that it looks fresh. */
export const partiesInProgress = (now: number): Party[] => [
  { category: "vip", size: 4, request: "It’s my sister’s birthday. A candle would be lovely." },
  {
    category: "carre",
    size: 7,
    request: "Sparklers with the first bottle, please.",
    steps: [arrive(8), order(16, "vip"), pay(45, "card"), order(now - 7, "vip", "preparing")],
  },
  {
    category: "standard",
    size: 2,
    steps: [arrive(12), order(18, "central"), order(40, "central"), pay(55, "cash")],
  },
  {
    category: "vip",
    size: 6,
    request: "Two of us are coming later, from the airport.",
    steps: [arrive(25, 4), order(32, "vip"), call(now - 1)],
  },
  {
    category: "standard",
    size: 4,
    steps: [arrive(34), order(40, "central"), order(now - 9, "central", "ready")],
  },
  {
    category: "vip",
    size: 5,
    steps: [arrive(now - 14), order(now - 4, "vip", "new", "Extra ice")],
  },
  { category: "standard", size: 3, steps: [arrive(now - 8, 2), order(now - 2, "central", "new")] },
  { category: "standard", size: 4, request: "One wheelchair user: step-free access, please." },
];

const LAST_WEEK: [arrival: number, TableCategory, size: number][] = [
  [50, "standard", 3],
  [15, "standard", 2],
  [40, "vip", 4],
  [70, "vip", 5],
  [85, "carre", 8],
  [105, "standard", 4],
  [130, "vip", 5],
  [160, "standard", 3],
  [200, "standard", 2],
];

export const finishedParties = LAST_WEEK.map(([arrival, category, size], index): Party => {
  const tab = category === "standard" ? "central" : "vip";
  const rounds = [
    order(arrival + 10, "vip"),
    order(arrival + 70, tab),
    order(arrival + 135, "central"),
  ];
  const settle = pay(arrival + 180, cycle(["card", "cash", "card"] as const, index));
  return { category, size, steps: [arrive(arrival), ...rounds, settle] };
});

export const expectedParties: Party[] = [
  { category: "vip", size: 5 },
  { category: "standard", size: 4, request: "As far from the speakers as you can." },
  { category: "carre", size: 9, request: "A leaving party. One bill for the company, please." },
  { category: "standard", size: 2 },
];
