import { LIMITS } from "@banquette/domain/limits";
import type { Booking } from "@banquette/domain/model/booking";
import type { PaymentMethod } from "@banquette/domain/model/payment";
import { splitEvenly } from "@banquette/domain/money";
import { amountDue, balanceOf } from "@banquette/domain/service/ledger";
import { changeFor } from "@banquette/domain/service/recordPayment";
import { typedPayment } from "@banquette/domain/service/typedPayment";
import { useEffect, useEffectEvent, useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { haptics } from "@/lib/device/haptics";
import { useAct } from "./useAct";
import { useApp, useOnline } from "./useApp";
import { useMoney } from "./useFormat";
import { useGoBack } from "./useGoBack";
import { useLeaving } from "./useLeaving";
import { useZodForm } from "./useZodForm";

const BLANK = { amountCents: "", tipCents: "", receivedCents: "" };
const typedCharge = typedPayment.omit({ receivedCents: true });

/** One payment at a time, until the bill is settled. */
export function useCheckout(booking: Booking) {
  const { t } = useTranslation();
  const { toast } = useApp();
  const online = useOnline();
  const money = useMoney();
  const goBack = useGoBack(`/staff/table/${booking.id}`);
  const { leaving, leave } = useLeaving();
  const request = useAct("recordPayment");
  const { control, handleSubmit, reset, setValue, subscribe } = useZodForm(typedPayment, BLANK);
  const [method, setMethod] = useState<PaymentMethod | null>(null);
  const [people, setPeople] = useState(1);
  const dueCents = amountDue(booking);
  const takesPayment = dueCents > 0 || request.sending || !online;
  const typed = useWatch({ control });
  const payment = typedPayment.safeParse(typed).data;
  const charge = typedCharge.safeParse(typed).data;

  const [filledIn, setFilledIn] = useState("");
  const hasOwnAmount = !!typed.amountCents && typed.amountCents !== filledIn;

  // Filled in at the tap and then left alone: an order arriving later is not on the card slip.
  function fillShareOf(payers: number) {
    const share = money.typed(splitEvenly(Math.max(0, dueCents), payers)[0] ?? 0);
    setFilledIn(share);
    setValue("amountCents", share, { shouldValidate: true });
  }

  // Offline, the table may have ordered more than this phone knows, and the money is real.
  const mayInsist = !online && request.reason === "already_paid";
  const clearRefusal = useEffectEvent(request.clearError);
  useEffect(
    () =>
      subscribe({
        name: "amountCents",
        formState: { values: true },
        callback: () => clearRefusal(),
      }),
    [subscribe],
  );

  const confirm = handleSubmit(async (fields) => {
    const bill = {
      bookingId: booking.id,
      orderIds: booking.orderIds.slice(-LIMITS.ordersNamedInPayment),
    };
    const result =
      method && (await request.send({ ...fields, ...bill, method, happened: mayInsist }));
    if (!method || !result?.ok) return;
    const changeCents = changeFor({ ...fields, method });
    const summary = [
      t(`sync.action.${method}`, { amount: money.exact(fields.amountCents) }),
      fields.tipCents > 0 && t("checkout.plusTip", { amount: money.exact(fields.tipCents) }),
      !!changeCents && t("checkout.giveBack", { amount: money.exact(changeCents) }),
      result.pending && t("sync.pending"),
    ];
    haptics.good();
    toast.show(changeCents ? "info" : "good", summary.filter(Boolean).join(" · "));
    reset(BLANK);
    setMethod(null);
    setPeople(Math.max(1, people - 1));
    if (fields.amountCents >= dueCents) leave(goBack);
  });

  return {
    control,
    request,
    method,
    people,
    dueCents,
    balance: balanceOf(booking),
    mayInsist,
    takesPayment,
    isUnderWay:
      takesPayment &&
      !request.sending &&
      !leaving &&
      (people > 1 || hasOwnAmount || !!typed.tipCents || !!typed.receivedCents),
    /** The amount and the tip together, once both can be read. */
    owedCents: charge && charge.amountCents + charge.tipCents,
    changeCents: payment && method ? changeFor({ ...payment, method }) : null,
    confirm,
    chooseMethod(next: PaymentMethod) {
      request.clearError();
      setMethod(next);
      setValue("receivedCents", "");
      fillShareOf(people);
    },
    splitBetween(payers: number) {
      setPeople(payers);
      fillShareOf(payers);
    },
    /** Choosing the method again fills in the bill as it then stands. */
    dropFilledAmount() {
      if (!hasOwnAmount) setMethod(null);
    },
    receive: (cents: number) =>
      setValue("receivedCents", money.typed(cents), { shouldValidate: true }),
  };
}

export type Checkout = ReturnType<typeof useCheckout>;
