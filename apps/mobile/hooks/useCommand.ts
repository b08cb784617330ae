import type { GeneralRefusal } from "@banquette/domain/commands/decision";
import type { CommandDefinition } from "@banquette/domain/commands/define";
import { isEqual } from "es-toolkit/predicate";
import { useRef } from "react";
import type { z } from "zod";
import { isCallFailure, type CallFailure } from "@/lib/backend";
import { useApp } from "./useApp";
import { useRequest, type Worded } from "./useRequest";

/** Sends a command that needs the server. A retry keeps its id, so it cannot count twice. */
export function useCommand<Fields extends z.ZodType<unknown, object>, Answer extends Worded>(
  { type }: CommandDefinition<Fields, never, Answer>,
  onAccepted?: () => void,
) {
  const { connection, services } = useApp();
  const unanswered = useRef<{ id: string; fields: z.input<Fields> }[]>([]);

  return useRequest(async (fields: z.input<Fields>) => {
    const earlier = unanswered.current.find((attempt) => isEqual(attempt.fields, fields));
    const id = earlier?.id ?? services.newId();
    const reply = await connection.call("command", {
      ...fields,
      type,
      id,
      madeAt: services.clock.now(),
    });
    const others = unanswered.current.filter((attempt) => attempt !== earlier);
    unanswered.current = isCallFailure(reply) ? [...others, { id, fields }] : others;
    if (reply.ok) onAccepted?.();
    // The server answers with this command's own rule.
    return reply as Answer | GeneralRefusal | CallFailure;
  });
}
