import type { Firestore } from "firebase-admin/firestore";

interface Request {
  documents?: string[];
  writes?: object[];
}
type Send = (method: string, request: Request, ...rest: unknown[]) => unknown;
type Stream = (
  method: string,
  bidirectional: boolean,
  request: Request,
  ...rest: unknown[]
) => unknown;

/** Counts what some work asks of Firestore, at the two methods that all its requests go through. */
export function meterFirestore(db: Firestore) {
  const client = db as unknown as { request: Send; requestStream: Stream };
  const [send, stream] = [client.request.bind(db), client.requestStream.bind(db)];
  let requests: Request[] = [];
  client.request = (method, request, ...rest) => {
    requests.push(request);
    return send(method, request, ...rest);
  };
  client.requestStream = (method, bidirectional, request, ...rest) => {
    requests.push(request);
    return stream(method, bidirectional, request, ...rest);
  };

  return async function metered<Result>(work: () => Promise<Result>) {
    requests = [];
    const result = await work();
    const lookups = requests.filter(({ writes }) => !writes);
    return {
      result,
      roundTrips: requests.length,
      /** A query counts as one, whatever it returns. */
      reads: lookups.reduce((sum, { documents }) => sum + (documents?.length ?? 1), 0),
      written: requests.flatMap(({ writes }) => writes ?? []),
    };
  };
}
