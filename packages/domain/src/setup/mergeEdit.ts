import { isEqual } from "es-toolkit/predicate/isEqual";
import { z } from "zod";

/** An edit carries what its form opened on beside what it now holds. */
export const editOf = <Fields extends z.ZodObject>(fields: Fields) => ({
  before: z.record(z.string(), z.unknown()),
  after: fields,
});

/**
 * Applies only the fields that the sender changed, so two managers can edit one document.
 * Null when someone else changed one of the same fields meanwhile.
 */
export function mergeEdit<Fields extends object, Doc extends Fields>(
  current: Doc,
  { before, after }: { before: Record<string, unknown>; after: Fields },
): Doc | null {
  const stored = new Map(Object.entries(current));
  const changes = Object.entries(after).filter(([name, value]) => !isEqual(value, before[name]));
  const collides = changes.some(
    ([name, value]) =>
      !isEqual(stored.get(name), before[name]) && !isEqual(stored.get(name), value),
  );
  return collides ? null : { ...current, ...Object.fromEntries(changes) };
}
