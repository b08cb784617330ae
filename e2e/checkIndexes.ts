import { PROJECT_ID } from "@banquette/dev/addresses";
import { expect } from "@playwright/test";
import { missingIndexes } from "../tests/support/indexes";

export default async function checkIndexes() {
  expect(await missingIndexes(PROJECT_ID), "indexes missing from firestore.indexes.json").toEqual(
    [],
  );
}
