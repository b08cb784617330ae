import { SERVER_FAILURE } from "@banquette/domain/backend";
import { HttpsError } from "firebase-functions/https";
import { error as logError } from "firebase-functions/logger";

/** Lets the phone tell a server that failed from one that was never reached. */
export function markFailure(error: unknown): never {
  if (error instanceof HttpsError) throw error;
  logError(error);
  throw new HttpsError("internal", "The server could not finish this request.", SERVER_FAILURE);
}
