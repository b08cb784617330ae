import type { CommandDefinition, Envelope } from "@banquette/domain/commands/define";
import type { z } from "zod";
import type { Dependencies } from "../dependencies";
import type { Reader } from "../store/reader";
import type { Caller } from "./caller";

interface Reads<Command, State> {
  /** Gathers the rule's state. Ask for documents together: each `await` is a round trip. */
  read(reader: Reader, command: Command, context: { caller: Caller; now: number }): Promise<State>;
  /** For a rule that relies on a document that it does not write. */
  transactional?: true;
  /** Many ask for the same thing at once, so one refusal foretells the next. */
  rushed?: true;
  /** Runs after an acceptance, and after each repeat of it, so it must be safe to run twice. */
  afterwards?(dependencies: Dependencies, command: Command, caller: Caller): Promise<void>;
}

export type Handler = CommandDefinition<z.ZodType<object>, unknown> & Reads<Envelope, unknown>;

/** Joins a command's pure rule to the reads that feed it. */
export const handle = <Fields extends z.ZodType<object>, State>(
  definition: CommandDefinition<Fields, State>,
  reads: Reads<Envelope & z.output<Fields>, NoInfer<State>>,
): Handler => ({ ...definition, ...reads });
