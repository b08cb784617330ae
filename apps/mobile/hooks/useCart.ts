import type { MenuItem } from "@banquette/domain/model/menuItem";
import { linesTotal } from "@banquette/domain/service/ledger";
import { useState } from "react";

export type Quantities = Record<string, number>;

/** An order being put together, always at the prices on screen. */
export function useCart(menu: MenuItem[], initial: Quantities) {
  const [quantities, setQuantities] = useState(initial);
  const lines = menu.flatMap((item) => {
    const qty = quantities[item.id];
    return qty ? [{ item, qty, priceCents: item.priceCents }] : [];
  });
  const setQuantity = (itemId: string, qty: number) =>
    setQuantities((before) => ({ ...before, [itemId]: qty }));
  return { quantities, lines, totalCents: linesTotal(lines), setQuantity };
}

export type Cart = ReturnType<typeof useCart>;
