import type { Href } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useCart, type Quantities } from "@/hooks/useCart";
import { useMoney } from "@/hooks/useFormat";
import { useGoBack } from "@/hooks/useGoBack";
import { useLeaving } from "@/hooks/useLeaving";
import { useLive } from "@/hooks/useLive";
import { haptics } from "@/lib/device/haptics";
import { venueMenu } from "@/lib/firebase/queries/catalogue";
import { MenuItemRow } from "../menu/MenuItemRow";
import { MenuList } from "../menu/MenuList";
import { BackHeader } from "../ui/BackHeader";
import { Button } from "../ui/Button";
import { LeaveGuard } from "../ui/LeaveGuard";
import { Screen } from "../ui/Screen";
import { OrderReview, type OrderDraft, type OrderSender } from "./OrderReview";

interface Props extends OrderSender {
  title: string;
  parent: Href;
  venueId: string;
  /** An earlier order to start from, which opens straight on the review. */
  repeating?: { quantities: Quantities; note: string };
}

/** Picking from the menu, then a review. Guests and waiters differ only in how it is sent. */
export function OrderComposer({ title, parent, venueId, repeating, onSend, ...sender }: Props) {
  const { t } = useTranslation();
  const money = useMoney();
  const menu = useLive(venueMenu(venueId));
  const cart = useCart(menu.data ?? [], repeating?.quantities ?? {});
  const [reviewing, setReviewing] = useState(repeating !== undefined);
  const goBack = useGoBack(parent);
  const { leaving, leave } = useLeaving();

  async function send(draft: OrderDraft) {
    const accepted = await onSend(draft);
    if (accepted) {
      haptics.good();
      leave(goBack);
    }
    return accepted;
  }

  return (
    <Screen
      title={title}
      header={<BackHeader title={title} parent={parent} />}
      footer={
        <Button
          label={t("orders.review", { amount: money.exact(cart.totalCents) })}
          disabled={cart.lines.length === 0}
          onPress={() => setReviewing(true)}
        />
      }
    >
      <MenuList
        menu={menu}
        renderItem={(item) => (
          <MenuItemRow
            item={item}
            qty={cart.quantities[item.id]}
            onQuantity={sender.request.unanswered ? undefined : cart.setQuantity}
          />
        )}
      />
      <OrderReview
        open={reviewing && !leaving}
        cart={cart}
        note={repeating?.note}
        onSend={send}
        onClose={() => setReviewing(false)}
        {...sender}
      />
      <LeaveGuard dirty={cart.lines.length > 0 && !leaving} />
    </Screen>
  );
}
