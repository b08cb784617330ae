import type { Firestore } from "firebase-admin/firestore";
import { onTestFinished, vi } from "vitest";

/** Lets so many batches through, then fails every other until the result is called. */
export function crashAfter(db: Firestore, batches: number) {
  const startBatch = db.batch.bind(db);
  let committed = 0;
  const spy = vi.spyOn(db, "batch").mockImplementation(() => {
    const batch = startBatch();
    const commit = batch.commit.bind(batch);
    batch.commit = () => (committed++ < batches ? commit() : Promise.reject(new Error("Crashed")));
    return batch;
  });
  const restart = () => spy.mockRestore();
  onTestFinished(restart);
  return restart;
}
