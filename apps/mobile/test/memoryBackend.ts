/** A server that holds the documents it is given, and accepts every command. */
export function memoryBackend(documents) {
  const listeners = new Set<() => void>();

  const matches = ({ id, filters = [] }, doc) =>
    id
      ? doc.id === id
      : filters.every(([field, operator, value]) => operator !== "==" || doc[field] === value);

  return {
    call: jest.fn(async () => ({ ok: true })),
    listen(query, { onDocs }) {
      const tell = () =>
        onDocs((documents[query.collection] ?? []).filter((doc) => matches(query, doc)));
      listeners.add(tell);
      void Promise.resolve().then(tell);
      return () => listeners.delete(tell);
    },
    reconnect: async () => {},
    signOut: jest.fn(async () => {}),
    onUserChange: () => () => {},
    saveDevice: jest.fn(async () => {}),
    removeDevice: jest.fn(async () => {}),
    editProfile: async () => {},
    recordUsage: async () => {},

    /** Replaces whole collections. */
    change(collections) {
      Object.assign(documents, collections);
      listeners.forEach((tell) => tell());
    },
  };
}
