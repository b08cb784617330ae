import type { CommandDefinition } from "@banquette/domain/commands/define";
import type { Profile } from "@banquette/domain/model/profile";
import { handlers } from "@banquette/functions/commands/index";
import type { Dependencies } from "@banquette/functions/dependencies";
import type { Caller } from "@banquette/functions/runner/caller";
import { createCommandRunner } from "@banquette/functions/runner/runCommand";
import type { z } from "zod";

const callerFor = ({ id, venueId, epoch }: Profile): Caller =>
  venueId ? { uid: id, venueId, epoch } : { uid: id, email_verified: true };

/** Runs a command as the server would have at the time `at`, and throws if it is refused. */
export async function send<Fields extends z.ZodType<object, object>>(
  dependencies: Dependencies,
  { type }: Pick<CommandDefinition<Fields>, "type" | "fields">,
  { id, by, at }: { id: string; by: Profile; at: number },
  fields: z.input<Fields>,
) {
  const runCommand = createCommandRunner({ ...dependencies, now: () => at }, handlers);
  const reply = await runCommand(callerFor(by), { ...fields, type, id, madeAt: at });
  if (reply.ok) return reply;
  throw new Error(
    `Demo data: ${type} by ${by.displayName} was refused (${reply.reason}). ` +
      "`npm run dev -- --reset` starts from nothing.",
  );
}
