import type { Clock, Unsubscribe } from "./services";

/** The work's result, or the fallback once the time is up. The work itself goes on. */
export function orAfter<Value>(
  clock: Clock,
  milliseconds: number,
  work: Promise<Value>,
  fallback: Value,
) {
  return new Promise<Value>((resolve, reject) => {
    const cancel = clock.after(milliseconds, () => resolve(fallback));
    work.then(resolve, reject).finally(cancel);
  });
}

/** Waits until the stores make `isDone` true, or the time is up. */
export async function until(
  clock: Clock,
  milliseconds: number,
  stores: { subscribe(listener: () => void): Unsubscribe }[],
  isDone: () => boolean,
) {
  if (isDone()) return;
  let stops: Unsubscribe[] = [];
  const done = new Promise<void>((resolve) => {
    stops = stores.map((store) => store.subscribe(() => isDone() && resolve()));
  });
  await orAfter(clock, milliseconds, done, undefined);
  for (const stop of stops) stop();
}
