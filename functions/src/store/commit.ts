import type { Write } from "@banquette/domain/commands/decision";
import type { Firestore, Precondition, Transaction, WriteBatch } from "firebase-admin/firestore";
import pRetry from "p-retry";
import { encode } from "./codec";
import { Reader } from "./reader";

const GRPC = { notFound: 5, alreadyExists: 6, failedPrecondition: 9, aborted: 10 };
const codeOf = (error: Error) => ("code" in error ? error.code : undefined);
const lostARace = (error: Error) => Object.values<unknown>(GRPC).includes(codeOf(error));

/** Each round has a winner, so this is about how many may write one document at once. */
const RETRIES = 40;

export const pathOf = ({ collection, id }: Write) => `${collection}/${id}` as const;

/** The id that a new document was to have belongs to another. */
export class IdInUseError extends Error {}

type Writer = {
  [Method in "create" | "delete"]: (...args: Parameters<WriteBatch[Method]>) => void;
} & {
  update(ref: Parameters<WriteBatch["delete"]>[0], data: object, precondition: Precondition): void;
};

function stage(db: Firestore, writer: Writer, reader: Reader, writes: Write[]) {
  for (const write of writes) {
    const ref = db.doc(pathOf(write));
    const lastUpdateTime = reader.seen.get(ref.path)?.updateTime;
    if (!write.doc) writer.delete(ref, lastUpdateTime && { lastUpdateTime });
    else if (lastUpdateTime) writer.update(ref, encode(write.doc), { lastUpdateTime });
    else writer.create(ref, encode(write.doc));
  }
}

/**
 * Runs `work` and commits its writes, all or none, starting again whenever it loses a race.
 * A document that was read is written only if unchanged since; any other only if it is new.
 * A transaction, which is slower, also holds still the documents that were only read. Work that
 * `mayWriteNothing` is first rehearsed without one, since a plain read is enough to say no.
 */
export async function commit<Outcome>(
  db: Firestore,
  work: (reader: Reader) => Promise<{ result: Outcome; writes: Write[] }>,
  { transactional = false, mayWriteNothing = false } = {},
): Promise<Outcome> {
  let created: ReturnType<typeof pathOf>[] = [];
  const contested = new Set<ReturnType<typeof pathOf>>();

  async function attempt(writer: Writer, transaction?: Transaction) {
    const reader = new Reader(db, transaction, contested);
    // Asked with the first reads, so that they all show the same instant.
    const [{ result, writes }] = await Promise.all([
      work(reader),
      ...[...contested].map((path) => reader.isTaken(path)),
    ]);
    created = writes
      .filter(({ doc }) => doc)
      .map(pathOf)
      .filter((path) => !reader.seen.has(path));
    for (const path of created) {
      if (contested.has(path) && (await reader.isTaken(path))) throw new IdInUseError(path);
    }
    stage(db, writer, reader, writes);
    return { result, changed: writes.length > 0 };
  }

  async function inBatch() {
    const batch = db.batch();
    const outcome = await attempt(batch);
    if (outcome.changed) await batch.commit();
    return outcome;
  }
  async function inTransaction() {
    const lostALock = contested.size > 0;
    const rehearsal = mayWriteNothing || lostALock ? await attempt(db.batch()) : undefined;
    if (rehearsal?.changed === false) return rehearsal;
    return db.runTransaction((transaction) => attempt(transaction, transaction), {
      maxAttempts: 1,
    });
  }

  const { result } = await pRetry(transactional ? inTransaction : inBatch, {
    retries: RETRIES,
    minTimeout: 2,
    maxTimeout: 250,
    randomize: true,
    shouldRetry: ({ error }) => lostARace(error),
    onFailedAttempt({ error }) {
      if (codeOf(error) === GRPC.alreadyExists) for (const path of created) contested.add(path);
    },
  });
  return result;
}
