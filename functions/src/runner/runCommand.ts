import { refuse, type Write } from "@banquette/domain/commands/decision";
import { envelopeSchema, type Envelope } from "@banquette/domain/commands/define";
import type { Receipt, Reply } from "@banquette/domain/model/receipt";
import { HttpsError } from "firebase-functions/https";
import type { Dependencies } from "../dependencies";
import { commit, IdInUseError } from "../store/commit";
import type { Reader } from "../store/reader";
import { couldSend, identify, maySend, staysInScope } from "./access";
import { claimsToBeStaff, type Caller } from "./caller";
import type { Handler } from "./handler";
import { conflictFor, receiptFor, stampRevisions } from "./records";

const INVALID_INPUT: Reply = { ok: false, reason: "invalid_input" };
const NOT_ALLOWED: Reply = { ok: false, reason: "not_allowed" };

interface Request {
  handler: Handler;
  command: Envelope;
  caller: Caller;
  fromOutbox: boolean;
}

/** Null when the rule must run: only news that it happened overturns a refusal. */
function answerToRepeat(receipt: Receipt, { command, caller }: Request): Reply | null {
  if (receipt.senderId !== caller.uid) return NOT_ALLOWED;
  if (receipt.type !== command.type) return INVALID_INPUT;
  const overturns = !receipt.reply.ok && command.happened && !receipt.happened;
  return overturns ? null : receipt.reply;
}

async function decide(
  reader: Reader,
  request: Request,
  now: number,
): Promise<{ result: Reply; writes: Write[] }> {
  const { handler, command, caller, fromOutbox } = request;
  const [receipt, profile, state] = await Promise.all([
    reader.get("receipts", command.id),
    reader.get("profiles", caller.uid),
    handler.read(reader, command, { caller, now }),
  ]);
  const context = { sender: identify(caller, profile), now, reader };
  const repeat = receipt && answerToRepeat(receipt, request);
  if (repeat) return { result: repeat, writes: [] };

  const allowed = maySend(context.sender, handler.senders) && staysInScope(context.sender, reader);
  const decision = allowed ? handler.rule(state, command, context) : refuse("not_allowed");
  const { reply, writes } = stampRevisions(decision, command.id);

  // Staff act on a no, so a delayed copy of the same command must not succeed later.
  const isFinal = reply.ok || command.happened || (fromOutbox && reply.reason !== "invalid_input");
  if (isFinal) writes.push(receiptFor(command, reply, context));
  return { result: reply, writes: [...writes, ...conflictFor(command, reply, context)] };
}

/** Parses, authorises, recognises repeats, commits and retries, the same way for every command. */
export function createCommandRunner(dependencies: Dependencies, handlers: Handler[]) {
  const { db, now } = dependencies;
  const handlersByType = new Map(handlers.map((handler) => [handler.type, handler]));
  const lastRefused = new Map<Handler, boolean>();

  function parse(caller: Caller, payload: unknown): Request | null {
    const { data: envelope } = envelopeSchema.safeParse(payload);
    const handler = envelope && handlersByType.get(envelope.type);
    const fields = handler?.fields.safeParse(payload).data;
    if (!envelope || !handler || !fields) return null;

    const fromOutbox = handler.outbox === true && claimsToBeStaff(caller);
    const command = {
      ...fields,
      ...envelope,
      madeAt: Math.min(envelope.madeAt, now()),
      happened: envelope.happened && fromOutbox,
    };
    return { handler, command, caller, fromOutbox };
  }

  return async function runCommand(caller: Caller | null, payload: unknown): Promise<Reply> {
    if (!caller) throw new HttpsError("unauthenticated", "Sign in first.");
    const request = parse(caller, payload);
    if (!request) return INVALID_INPUT;
    const { handler, command } = request;
    if (!couldSend(caller, handler.senders)) return NOT_ALLOWED;

    try {
      const reply = await commit(db, (reader) => decide(reader, request, now()), {
        transactional: handler.transactional,
        mayWriteNothing: handler.rushed && lastRefused.get(handler),
      });
      lastRefused.set(handler, !reply.ok);
      if (reply.ok) await handler.afterwards?.(dependencies, command, caller);
      return reply;
    } catch (error) {
      if (error instanceof IdInUseError) return NOT_ALLOWED;
      throw error;
    }
  };
}
