import type { CollectionName, Documents, Filter } from "@banquette/domain/model/collections";
import DataLoader from "dataloader";
import type { DocumentSnapshot, Firestore, Query, Transaction } from "firebase-admin/firestore";
import { decode } from "./codec";

/** Typed reads for one attempt at a commit. Documents asked for together share one round trip. */
export class Reader {
  /** What was read, by path. A commit may change a document only as it was seen here. */
  readonly seen = new Map<string, DocumentSnapshot>();
  private readonly loader: DataLoader<string, DocumentSnapshot>;

  constructor(
    private readonly db: Firestore,
    private readonly transaction?: Transaction,
    /** The paths that an earlier attempt tried to create when one of them already existed. */
    private readonly contested: ReadonlySet<string> = new Set(),
  ) {
    this.loader = new DataLoader((paths) =>
      (transaction ?? db).getAll(...paths.map((path) => db.doc(path))),
    );
  }

  async get<Name extends CollectionName>(collection: Name, id: string | null | undefined) {
    if (!id) return null;
    return this.note(collection, await this.loader.load(`${collection}/${id}`));
  }

  /** Transactions that all lock a document and then write it deadlock. This one takes no lock. */
  async getUnlocked<Name extends CollectionName>(collection: Name, id: string) {
    if (!this.transaction) return this.get(collection, id);
    return this.note(collection, await this.db.doc(`${collection}/${id}`).get());
  }

  /** Those of the documents that exist. */
  async getMany<Name extends CollectionName>(collection: Name, ids: string[]) {
    const docs = await Promise.all(ids.map((id) => this.get(collection, id)));
    return docs.filter((doc) => doc !== null);
  }

  async find<Name extends CollectionName>(
    collection: Name,
    filters: Filter<Name>[],
    limit?: number,
  ): Promise<Documents[Name][]> {
    const all = this.query(collection, filters);
    const query = limit ? all.limit(limit) : all;
    const { docs } = await (this.transaction?.get(query) ?? query.get());
    for (const snapshot of docs) this.seen.set(snapshot.ref.path, snapshot);
    return docs.map((snapshot) => decode(collection, snapshot));
  }

  /** For limits. One that is not `locked` stays outside the transaction, as `getUnlocked` does. */
  async count<Name extends CollectionName>(
    collection: Name,
    filters: Filter<Name>[],
    { locked = true } = {},
  ) {
    const query = this.query(collection, filters).count();
    const counted = await (locked && this.transaction ? this.transaction.get(query) : query.get());
    return counted.data().count;
  }

  /**
   * Locks are created, not read: a transaction takes each to be free until creating it has failed.
   * Reading it there would make every guest in a rush wait on the same document.
   */
  async isTaken(path: `${CollectionName}/${string}`) {
    if (this.transaction && !this.contested.has(path)) return false;
    return (await this.loader.load(path)).exists;
  }

  private note<Name extends CollectionName>(collection: Name, snapshot: DocumentSnapshot) {
    this.seen.set(snapshot.ref.path, snapshot);
    return snapshot.exists ? decode(collection, snapshot) : null;
  }

  private query<Name extends CollectionName>(collection: Name, filters: Filter<Name>[]) {
    return filters.reduce<Query>(
      (query, [field, operator, value]) => query.where(field, operator, value),
      this.db.collection(collection),
    );
  }
}
