import { FUNCTIONS_REGION } from "@banquette/domain/backend";
import type { CollectionName, Documents } from "@banquette/domain/model/collections";
import { onDocumentCreated, onDocumentUpdated } from "firebase-functions/firestore";
import type { EventHandlerOptions } from "firebase-functions/options";
import type { Dependencies } from "./dependencies";
import type { Change } from "./runner/change";
import { dependencies } from "./runtime";
import { decode } from "./store/codec";

type Reaction<Input> = (dependencies: Dependencies, input: Input) => Promise<void>;

/** A run that fails is repeated by the platform, so every reaction must be safe to run twice. */
const watching = (collection: CollectionName) => ({
  document: `${collection}/{id}`,
  region: FUNCTIONS_REGION,
  retry: true,
});

export const whenCreated = <Name extends CollectionName>(
  collection: Name,
  react: Reaction<Documents[Name]>,
  options?: EventHandlerOptions,
) =>
  onDocumentCreated(
    { ...watching(collection), ...options },
    ({ data }) => data && react(dependencies, decode(collection, data)),
  );

export const whenUpdated = <Name extends CollectionName>(
  collection: Name,
  react: Reaction<Change<Documents[Name]>>,
) =>
  onDocumentUpdated(
    watching(collection),
    ({ data }) =>
      data &&
      react(dependencies, {
        before: decode(collection, data.before),
        after: decode(collection, data.after),
        changedAt: data.after.updateTime.toMillis(),
      }),
  );
