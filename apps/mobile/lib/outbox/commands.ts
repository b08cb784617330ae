import type { Decision, Result } from "@banquette/domain/commands/decision";
import {
  envelopeSchema,
  type CommandDefinition,
  type Envelope,
  type RuleContext,
} from "@banquette/domain/commands/define";
import { hasAdmission } from "@banquette/domain/door/admissions";
import { recordReentry } from "@banquette/domain/door/recordReentry";
import { scanEntry } from "@banquette/domain/door/scanEntry";
import { undoEntry } from "@banquette/domain/door/undoEntry";
import type { Booking } from "@banquette/domain/model/booking";
import { acknowledgeCall } from "@banquette/domain/service/acknowledgeCall";
import { placeOrder } from "@banquette/domain/service/placeOrder";
import { recordPayment } from "@banquette/domain/service/recordPayment";
import { setOrderStatus } from "@banquette/domain/service/setOrderStatus";
import { chargeShortfall } from "@banquette/domain/till/chargeShortfall";
import { z } from "zod";
import type { Night } from "./night";

/** The phone's counterpart of a server handler: it feeds the same rule from the stored night. */
const onPhone = <Fields extends z.ZodType, State, Answer extends Result>(
  definition: CommandDefinition<Fields, State, Answer>,
  read: (night: Night, command: z.output<Fields>) => NoInfer<State>,
) => ({ ...definition, read });

const bookingWhere = ({ bookings }: Night, matches: (booking: Booking) => boolean) =>
  bookings.find(matches) ?? null;

const billOf = (night: Night, { bookingId }: { bookingId: string }) => ({
  booking: bookingWhere(night, ({ id }) => id === bookingId),
  orders: night.orders.filter((order) => order.bookingId === bookingId),
});

const outboxCommands = {
  scanEntry: onPhone(scanEntry, (night, { code }) => ({
    event: night.event,
    booking: bookingWhere(night, ({ entryCode }) => entryCode === code),
  })),
  undoEntry: onPhone(undoEntry, (night, { entryId }) => ({
    booking: bookingWhere(night, (booking) => hasAdmission(booking, entryId)),
  })),
  recordReentry: onPhone(recordReentry, (night, { bookingId }) => ({
    booking: bookingWhere(night, ({ id }) => id === bookingId),
  })),
  acknowledgeCall: onPhone(acknowledgeCall, (night, { callId }) => ({
    booking: bookingWhere(night, ({ lastCall }) => lastCall?.id === callId),
  })),
  placeOrder: onPhone(placeOrder, (night, { bookingId }) => ({
    booking: bookingWhere(night, ({ id }) => id === bookingId),
    items: night.menuItems,
    event: night.event,
  })),
  setOrderStatus: onPhone(setOrderStatus, (night, { orderId }) => ({
    order: night.orders.find(({ id }) => id === orderId) ?? null,
  })),
  chargeShortfall: onPhone(chargeShortfall, billOf),
  recordPayment: onPhone(recordPayment, billOf),
};

type Commands = typeof outboxCommands;
export type OutboxType = keyof Commands;
export type FieldsOf<Type extends OutboxType> = z.input<Commands[Type]["fields"]> & {
  /** The user insists that it happened, whatever this phone's stored list says. */
  happened?: boolean;
};
export type ResultOf<Type extends OutboxType> = ReturnType<Commands[Type]["rule"]>["result"];

export type OutboxCommand = {
  [Type in OutboxType]: Envelope & { type: Type } & z.output<Commands[Type]["fields"]>;
}[OutboxType];

type PhoneHandler = CommandDefinition<z.ZodType<object>, unknown> & {
  read(night: Night, command: object): unknown;
};
const handlers: Record<OutboxType, PhoneHandler> = outboxCommands;

/** The same checks that the server makes of a command's shape. */
export const outboxCommandSchema = z.union(
  Object.values(handlers).map(({ type, fields }) =>
    envelopeSchema.extend({ type: z.literal(type) }).and(fields),
  ),
) as z.ZodType as z.ZodType<OutboxCommand>;

/** The part of the night that a command's rule goes by. */
export const stateFor = (night: Night, command: OutboxCommand) =>
  handlers[command.type].read(night, command);

export function decideOnPhone(
  night: Night,
  command: OutboxCommand,
  sender: RuleContext["sender"],
): Decision {
  const context = { sender, now: command.madeAt };
  return handlers[command.type].rule(stateFor(night, command), command, context);
}
