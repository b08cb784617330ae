import { z } from "zod";
import { LOOPBACK, PORTS } from "./addresses";

const receivedMailSchema = z.object({
  number: z.int(),
  to: z.array(z.string()),
  subject: z.string(),
  text: z.string(),
  html: z.string().nullable(),
  headers: z.array(z.string()),
});
export type ReceivedMail = z.infer<typeof receivedMailSchema>;

/** What the mail sink has received, newest first. */
export async function readInbox(host = LOOPBACK) {
  const response = await fetch(`http://${host}:${PORTS.inbox}`);
  return z.array(receivedMailSchema).parse(await response.json());
}
