import type { CashUp } from "@banquette/domain/model/cashUp";
import { paymentMethodSchema, type PaymentMethod } from "@banquette/domain/model/payment";
import { typedAmount } from "@banquette/domain/money";
import { typedOptionalAmount } from "@banquette/domain/service/typedPayment";
import { endShift } from "@banquette/domain/shift/endShift";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useCommand } from "@/hooks/useCommand";
import { useMoney } from "@/hooks/useFormat";
import { useZodForm } from "@/hooks/useZodForm";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { FormField } from "../ui/FormField";
import { FormSheet } from "../ui/FormSheet";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { TallyRows } from "./TallyRows";

const zeroIfEmpty = typedOptionalAmount.transform((cents) => cents ?? 0);
/** A count may be left out only for a method that took nothing. */
const countOf = (takenCents: number) => (takenCents === 0 ? zeroIfEmpty : typedAmount);

interface Props {
  title: string;
  eventId: string;
  staffId: string;
  taken: Record<PaymentMethod, number>;
  /** Shown in place of the form until the takings are known: a count cannot be made again. */
  notLoaded?: ReactNode;
  onClose: (ended: boolean) => void;
}

export function CashUpSheet({ title, eventId, staffId, taken, notLoaded, onClose }: Props) {
  const { t } = useTranslation();
  const money = useMoney();
  const request = useCommand(endShift);
  const schema = z.object({
    floatCents: zeroIfEmpty,
    cashCents: countOf(taken.cash),
    cardCents: countOf(taken.card),
  });
  const { control, handleSubmit, formState } = useZodForm(schema, {
    floatCents: "",
    cashCents: "",
    cardCents: "",
  });
  const floatCents = zeroIfEmpty.safeParse(useWatch({ control, name: "floatCents" })).data ?? 0;
  const [cashUp, setCashUp] = useState<Pick<CashUp, PaymentMethod>>();
  const close = () => onClose(cashUp !== undefined);

  const end = handleSubmit(async (counts) => {
    // The keypad has no minus, and a terminal that only refunded shows what went out.
    const cardCents = taken.card < 0 ? 0 - counts.cardCents : counts.cardCents;
    const result = await request.send({ ...counts, cardCents, eventId, staffId });
    if (result?.ok) setCashUp(result);
  });
  const expected = (cents: number) => t("cashUp.expected", { amount: money.exact(cents) });

  return (
    <FormSheet
      title={cashUp ? t("cashUp.ended") : title}
      dirty={formState.isDirty && !cashUp}
      onClose={close}
      footer={
        cashUp ? (
          <Button label={t("common.done")} onPress={close} />
        ) : (
          <SubmitButton
            label={t("cashUp.end")}
            request={request}
            disabled={!!notLoaded}
            onPress={end}
          />
        )
      }
    >
      {cashUp ? (
        <Card>
          {paymentMethodSchema.options.map((method) => (
            <TallyRows key={method} method={method} tally={cashUp[method]} />
          ))}
        </Card>
      ) : (
        notLoaded || (
          <>
            {taken.cash === 0 && taken.card === 0 && (
              <Text ink="copy">{t("shift.nothingTaken")}</Text>
            )}
            <FormField
              control={control}
              name="floatCents"
              kind="amount"
              label={t("cashUp.float")}
              hint={t("cashUp.floatHint")}
            />
            <FormField
              control={control}
              name="cashCents"
              kind="amount"
              label={t("cashUp.cash.counted")}
              hint={expected(floatCents + taken.cash)}
            />
            <FormField
              control={control}
              name="cardCents"
              kind="amount"
              label={t("cashUp.card.counted")}
              hint={expected(taken.card)}
            />
          </>
        )
      )}
    </FormSheet>
  );
}
