import type { Write } from "@banquette/domain/commands/decision";
import type { Reader } from "../store/reader";

/** A trigger can fire twice. Leaves out the notices that an earlier run wrote. */
export async function notYetTold(reader: Reader, notices: Write[]) {
  const stored = await Promise.all(notices.map(({ id }) => reader.get("notices", id)));
  return notices.filter((_, index) => !stored[index]);
}
