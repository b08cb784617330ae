import { randomUUID } from "node:crypto";
import { emulatedDependencies } from "@banquette/dev/stack/emulated";
import { afterAll, expect } from "vitest";
import { openClub } from "./club";
import { missingIndexes } from "./indexes";

/** Each test file has a project of its own, where no trigger fires and no other test writes. */
export const projectId = `demo-${randomUUID().slice(0, 8)}`;

export const dependencies = emulatedDependencies(projectId);

afterAll(async () => expect(await missingIndexes(projectId), "indexes missing").toEqual([]));

export const newClub = (options = {}) => openClub(dependencies, options);

/** Every document with its update time, to show that something changed nothing. */
export async function fingerprint() {
  const collections = await dependencies.db.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return snapshots.flatMap(({ docs }) =>
    docs.map((doc) => `${doc.ref.path}@${doc.updateTime.valueOf()}`),
  );
}
