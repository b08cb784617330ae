import {
  collections,
  type CollectionName,
  type Documents,
} from "@banquette/domain/model/collections";
import { isPlainObject, mapValues } from "es-toolkit";
import type { DocumentSnapshot } from "firebase-admin/firestore";

/** A command or its reply is kept exactly as it travelled. */
const VERBATIM_FIELDS = ["command", "reply"];

function encodeField(value: unknown, name: string): unknown {
  if (VERBATIM_FIELDS.includes(name)) return value;
  if (typeof value === "number") return name.endsWith("At") ? new Date(value) : value;
  if (Array.isArray(value)) return value.map((item) => encodeField(item, name));
  return isPlainObject(value) ? encode(value) : value;
}

/** A field named `…At` is a time, and is stored as a timestamp. */
export const encode = (doc: object): Record<string, unknown> => mapValues(doc, encodeField);

export const decode = <Name extends CollectionName>(
  collection: Name,
  snapshot: DocumentSnapshot,
): Documents[Name] => collections[collection].parse({ ...snapshot.data(), id: snapshot.id });
