import { PING, SERVER_FAILURE } from "@banquette/domain/backend";
import { replySchema, type Reply } from "@banquette/domain/model/receipt";
import { z } from "zod";
import type { Callable, CallFailure } from "../backend";
import type { FirebaseClient } from "./client";

const responseSchema = z.object({
  result: replySchema.optional(),
  error: z.object({ status: z.string(), details: z.unknown().optional() }).optional(),
});

/**
 * Firebase's documented protocol for callables. Its SDK cannot abort a call, and on Android a few
 * that hang on a silent network would hold up every later one.
 */
export async function call(
  client: Pick<FirebaseClient, "functionsUrl" | "idToken">,
  name: Callable,
  data: object,
  signal: AbortSignal,
): Promise<Reply | CallFailure> {
  try {
    const token = data === PING || name === "signIn" ? "" : await client.idToken();
    const response = await fetch(`${client.functionsUrl}/${name}`, {
      method: "POST",
      headers: {
        "Content-Type": "application/json",
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({ data }),
      signal,
    });
    const { result, error } = responseSchema.parse(await response.json());
    if (result) return result;
    if (error?.status === "UNAUTHENTICATED") return { ok: false, reason: "unauthenticated" };
    return {
      ok: false,
      reason: error?.details === SERVER_FAILURE ? "server_failure" : "unreachable",
    };
  } catch {
    return { ok: false, reason: "unreachable" };
  }
}
