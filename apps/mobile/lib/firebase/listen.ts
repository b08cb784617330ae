import {
  collections,
  type CollectionName,
  type Documents,
} from "@banquette/domain/model/collections";
import {
  collection,
  doc,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type SnapshotMetadata,
} from "firebase/firestore";
import type { QueryObserver } from "../backend";
import type { LiveQuery } from "../live/query";

const WITH_METADATA = { includeMetadataChanges: true };

export function listen<Name extends CollectionName>(
  db: Firestore,
  source: LiveQuery<Name>,
  observer: QueryObserver<Documents[Name]>,
) {
  // Only what changed is parsed again, so every other row keeps its identity and is not redrawn.
  const parsed = new Map<string, Documents[Name]>();

  function deliver(
    snapshots: DocumentSnapshot[],
    { fromCache, hasPendingWrites }: SnapshotMetadata,
  ) {
    // Offline, Firestore answers from an empty cache. That must never replace the stored copy.
    if (fromCache) return observer.onInterrupted();
    if (hasPendingWrites) return;
    const docs: Documents[Name][] = [];
    for (const snapshot of snapshots) {
      const { id } = snapshot;
      const value =
        parsed.get(id) ?? collections[source.collection].safeParse({ ...snapshot.data(), id }).data;
      if (!value) return observer.onError("failed");
      parsed.set(id, value);
      docs.push(value);
    }
    observer.onDocs(docs);
  }
  const fail = ({ code }: FirestoreError) =>
    observer.onError(code === "permission-denied" ? "denied" : "failed");

  if (source.id) {
    return onSnapshot(
      doc(db, source.collection, source.id),
      WITH_METADATA,
      (snapshot) => {
        parsed.clear();
        deliver(snapshot.exists() ? [snapshot] : [], snapshot.metadata);
      },
      fail,
    );
  }

  const constraints = [
    ...(source.filters ?? []).map(([field, operator, value]) => where(field, operator, value)),
    ...(source.latest ? [orderBy(source.latest.by, "desc"), limit(source.latest.count)] : []),
  ];
  return onSnapshot(
    query(collection(db, source.collection), ...constraints),
    WITH_METADATA,
    (snapshot) => {
      for (const change of snapshot.docChanges()) parsed.delete(change.doc.id);
      deliver(snapshot.docs, snapshot.metadata);
    },
    fail,
  );
}
