import { SERVER_FAILURE } from "@banquette/domain/backend";
import { replySchema, type Reply } from "@banquette/domain/model/receipt";
import { FunctionsError, httpsCallable, type Functions } from "firebase/functions";
import type { Callable, CallFailure } from "../backend";

function causeOf(error: unknown): CallFailure["reason"] {
  if (!(error instanceof FunctionsError)) return "unreachable";
  if (error.code === "functions/unauthenticated") return "unauthenticated";
  return error.details === SERVER_FAILURE ? "server_failure" : "unreachable";
}

export async function call(
  functions: Functions,
  name: Callable,
  payload: object,
): Promise<Reply | CallFailure> {
  try {
    const { data } = await httpsCallable(functions, name)(payload);
    return replySchema.parse(data);
  } catch (error) {
    return { ok: false, reason: causeOf(error) };
  }
}
