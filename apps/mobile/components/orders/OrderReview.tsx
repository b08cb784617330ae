import { LIMITS } from "@banquette/domain/limits";
import { orderNoteForm, type RequestedLine } from "@banquette/domain/service/placeOrder";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/hooks/useApp";
import type { Cart } from "@/hooks/useCart";
import { useZodForm } from "@/hooks/useZodForm";
import { MenuItemRow } from "../menu/MenuItemRow";
import { AmountRow } from "../ui/AmountRow";
import { Callout } from "../ui/Callout";
import { FormField } from "../ui/FormField";
import { Column } from "../ui/Layout";
import { ChoiceRow, RowGroup } from "../ui/ListRow";
import { Sheet } from "../ui/Sheet";
import { SubmitButton, type RequestState } from "../ui/SubmitButton";

export interface OrderDraft {
  lines: RequestedLine[];
  note: string;
  served: boolean;
}

export interface OrderSender {
  byStaff?: boolean;
  request: RequestState;
  /** Resolves to whether the order was accepted. */
  onSend: (draft: OrderDraft) => Promise<boolean>;
}

interface Props extends OrderSender {
  /** It stays mounted while closed, so that going back to the menu keeps the note. */
  open: boolean;
  cart: Cart;
  note?: string;
  onClose: () => void;
}

export function OrderReview({ open, cart, note = "", byStaff, request, onSend, onClose }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  const { control, handleSubmit } = useZodForm(orderNoteForm, { note });
  const [served, setServed] = useState(false);
  const [lastSent, setLastSent] = useState<OrderDraft | null>(null);
  // An order that may have arrived can only be sent again as it was, or it could be made twice.
  const inDoubt = request.unanswered ? lastSent : null;
  const isTooLarge =
    cart.lines.length > LIMITS.linesPerOrder || cart.totalCents > LIMITS.amountCents;

  const send = handleSubmit((form) => {
    const lines = cart.lines.map(({ item, ...line }) => ({ ...line, menuItemId: item.id }));
    const draft = inDoubt ?? { ...form, lines, served };
    setLastSent(draft);
    return onSend(draft);
  });
  if (!open) return null;

  const footer = (
    <>
      <AmountRow total label={t("orders.total")} cents={cart.totalCents} />
      <Callout tone="caution" text={byStaff && !online && !served && t("orders.barCannotSee")} />
      <Callout text={isTooLarge && t("orders.tooLarge")} />
      <SubmitButton
        label={t(served ? "orders.addToBill" : "orders.send")}
        request={request}
        disabled={cart.lines.length === 0 || isTooLarge}
        onPress={send}
      />
    </>
  );

  return (
    <Sheet title={t("orders.reviewTitle")} onClose={onClose} footer={footer}>
      <Column gap="sm">
        {cart.lines.map(({ item, qty }) => (
          <MenuItemRow
            key={item.id}
            item={item}
            qty={qty}
            onQuantity={inDoubt ? undefined : cart.setQuantity}
          />
        ))}
      </Column>
      <FormField
        control={control}
        name="note"
        label={t("orders.note")}
        placeholder={t("orders.noteExample")}
        editable={!inDoubt}
      />
      {byStaff && (
        <RowGroup>
          <ChoiceRow
            role="switch"
            title={t("orders.alreadyServed")}
            detail={t("orders.alreadyServedHint")}
            checked={served}
            onPress={() => setServed(!served)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
