import type { Dependencies } from "../dependencies";
import { Reader } from "../store/reader";
import { mailNotice } from "./mailNotice";

/** Mail servers turn away a sender that opens many connections. */
export const MAILS_AT_ONCE = 5;

/** Tries once more each email that an outage or a crash left unsent. */
export async function mailOverdue(dependencies: Dependencies) {
  const started = new Date(dependencies.now());
  const findDue = () =>
    new Reader(dependencies.db).find("notices", [["mailDueAt", "<=", started]], MAILS_AT_ONCE);

  for (let due = await findDue(); due.length > 0; due = await findDue()) {
    await Promise.all(due.map((notice) => mailNotice(dependencies, notice)));
  }
}
