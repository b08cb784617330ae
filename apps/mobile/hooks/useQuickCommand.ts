import type { CommandDefinition } from "@banquette/domain/commands/define";
import { useTranslation } from "react-i18next";
import type { z } from "zod";
import { useApp } from "./useApp";
import { useCommand } from "./useCommand";
import type { Worded } from "./useRequest";

/** For a control with no room for a refusal beside it: the refusal comes as a toast. */
export function useQuickCommand<Fields extends z.ZodType<unknown, object>, Answer extends Worded>(
  definition: CommandDefinition<Fields, never, Answer>,
) {
  const { t } = useTranslation();
  const { toast } = useApp();
  const request = useCommand(definition);

  async function send(fields: z.input<Fields>) {
    const answer = await request.send(fields);
    const result: Worded | null = answer;
    if (result && !result.ok) toast.show("bad", t(`refusal.${result.reason}`));
    return answer;
  }
  return { send, sending: request.sending };
}
