import { readFileSync } from "node:fs";
import { LOOPBACK, PORTS } from "@banquette/dev/addresses";
import { fromRoot } from "@banquette/dev/stack/paths";

const declared = JSON.parse(readFileSync(fromRoot("firestore.indexes.json"), "utf8"));

const describe = (collection, fields) =>
  `${collection}: ${fields
    .filter(({ fieldPath }) => fieldPath !== "__name__")
    .map(({ fieldPath, order }) => `${fieldPath} ${order}`)
    .join(", ")}`;

/** The emulator enforces no indexes, but it lists those that a project's queries would need. */
export async function missingIndexes(projectId) {
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${LOOPBACK}:${PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  const { reports = [] } = await response.json();
  const present = declared.indexes.map(({ collectionGroup, fields }) =>
    describe(collectionGroup, fields),
  );
  return reports
    .map(({ index }) => describe(index.name.split("/").at(-3), index.fields))
    .filter((needed) => !present.includes(needed));
}
