import type { GeneralRefusal } from "@banquette/domain/commands/decision";
import type { CommandDefinition } from "@banquette/domain/commands/define";
import { isEqual } from "es-toolkit/predicate/isEqual";
import { useRef } from "react";
import type { z } from "zod";
import { isCallFailure, type CallFailure } from "@/lib/backend";
import type { Attempt } from "@/lib/unansweredCommands";
import { useAccount, useApp } from "./useApp";
import { useRequest, type Worded } from "./useRequest";

/** Sends a command that needs the server. A retry keeps its id, so it cannot count twice. */
export function useCommand<Fields extends z.ZodType<unknown, object>, Answer extends Worded>(
  { type }: CommandDefinition<Fields, never, Answer>,
  onAccepted?: () => void,
) {
  const { connection, services } = useApp();
  const { unanswered, staff } = useAccount() ?? {};
  /** What "Try again" stands for, however long it has been on screen. */
  const offered = useRef<Attempt>(undefined);

  return useRequest(async (fields: z.input<Fields>) => {
    const earlier = isEqual(offered.current?.fields, fields)
      ? offered.current
      : unanswered?.like(type, fields);
    const attempt = earlier ?? { id: services.newId(), type, fields };
    // Closing a table must not overtake the payment that settled it.
    await staff?.outbox.flush();
    const reply = await connection.call("command", {
      ...fields,
      type,
      id: attempt.id,
      madeAt: services.clock.now(),
    });

    offered.current = isCallFailure(reply) ? attempt : undefined;
    if (offered.current) unanswered?.add(attempt);
    if (reply.ok) {
      unanswered?.forget(type);
      onAccepted?.();
    }
    // The server answers with this command's own rule.
    return reply as Answer | GeneralRefusal | CallFailure;
  });
}
