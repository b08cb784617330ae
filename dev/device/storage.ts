import type { KeyValueStorage } from "@/lib/services";

export function storageOfDevice(storage: KeyValueStorage, name: string): KeyValueStorage {
  const prefix = `${name}:`;
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    getAllKeys: async () =>
      (await storage.getAllKeys()).flatMap((key) =>
        key.startsWith(prefix) ? key.slice(prefix.length) : [],
      ),
  };
}
