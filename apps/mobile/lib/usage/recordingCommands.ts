import type { Connection } from "../connection";
import type { Usage } from "./usage";

/** The same connection, noting the name of each command that the server accepts. */
export const recordingCommands = (connection: Connection, usage: Usage): Connection => ({
  ...connection,
  async call(name, payload, timeout) {
    const reply = await connection.call(name, payload, timeout);
    if (name === "command" && reply.ok && "type" in payload) {
      usage.record("action", String(payload.type));
    }
    return reply;
  },
});
