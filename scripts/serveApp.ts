import { once } from "node:events";
import { createServer } from "node:http";
import { LOOPBACK, PORTS } from "@banquette/dev/addresses";
import type { OnExit } from "@banquette/dev/stack/lifecycle";
import { fromRoot } from "@banquette/dev/stack/paths";
import { requireFreePorts } from "@banquette/dev/stack/prerequisites";
import sirv from "sirv";
import { expoExport } from "./expoExport";

/** Serves the dev entry built as a release is, for browser tests and benchmarks. */
export async function serveApp(onExit: OnExit) {
  await requireFreePorts(LOOPBACK, { app: PORTS.app });
  const folder = fromRoot("dev/dist");
  await expoExport(fromRoot("dev"), ["--platform=web"]);
  const server = createServer(sirv(folder, { single: true, etag: true })).listen(
    PORTS.app,
    LOOPBACK,
  );
  onExit(() => server.close());
  await once(server, "listening");
}
