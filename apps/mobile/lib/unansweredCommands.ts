import { MINUTE } from "@banquette/domain/time";
import { isEqual } from "es-toolkit/predicate/isEqual";
import type { Connection } from "./connection";
import type { Clock } from "./services";

/** Online for this long, the screens show what became of a command, so doing it again is meant. */
const IN_DOUBT_FOR = MINUTE;

export interface Attempt {
  id: string;
  type: string;
  fields: object;
}

/** Commands that may have been carried out. Entering one again, even in a new form, keeps its id. */
export function createUnansweredCommands({
  clock,
  connection,
}: {
  clock: Clock;
  connection: Connection;
}) {
  let attempts: (Attempt & { failedAt: number })[] = [];

  return {
    like: (type: string, fields: object) =>
      attempts.find(
        (attempt) =>
          attempt.type === type &&
          isEqual(attempt.fields, fields) &&
          Math.min(clock.now() - attempt.failedAt, connection.onlineFor()) < IN_DOUBT_FOR,
      ),
    add(attempt: Attempt) {
      attempts = [...attempts, { ...attempt, failedAt: clock.now() }];
    },
    /** After a later success, an old id would bring back an old answer in place of a new change. */
    forget(type: string) {
      attempts = attempts.filter((attempt) => attempt.type !== type);
    },
  };
}
