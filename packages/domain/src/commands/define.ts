import { z } from "zod";
import { epochMilliseconds, orDefault } from "../fields";
import type { Profile, Role } from "../model/profile";
import type { Decision, Result } from "./decision";

export const envelopeSchema = z.object({
  type: z.string(),
  /** Made at the tap. It names the command's receipt and the record that it creates. */
  id: z.guid(),
  madeAt: epochMilliseconds,
  /** The phone already said yes: the guest walked in, the cash was taken. */
  happened: orDefault(z.boolean(), false),
});
export type Envelope = z.infer<typeof envelopeSchema>;

export interface RuleContext {
  sender: Profile;
  now: number;
}

export interface CommandDefinition<
  Fields extends z.ZodType = z.ZodType,
  State = never,
  Answer extends Result = Result,
  Type extends string = string,
> {
  type: Type;
  fields: Fields;
  /** A manager may send whatever any staff may. A guest may touch only their own documents. */
  senders: Role[];
  /** Staff send it through the outbox, so it may arrive late, and marked `happened`. */
  outbox?: true;
  /** Pure. The server runs it as the authority, and the phone to answer without the server. */
  rule(state: State, command: Envelope & z.output<Fields>, context: RuleContext): Decision<Answer>;
}

/** Infers the command's types, so that handlers and screens need no annotations. */
export function defineCommand<
  Type extends string,
  Fields extends z.ZodType,
  State,
  Made extends Decision,
>(
  definition: Omit<CommandDefinition<Fields, State, Result, Type>, "rule"> & {
    rule(state: State, command: Envelope & z.output<Fields>, context: RuleContext): Made;
  },
): CommandDefinition<Fields, State, Made["result"], Type> {
  return definition;
}
