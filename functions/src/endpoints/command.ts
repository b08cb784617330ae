import { FUNCTIONS_REGION, PING } from "@banquette/domain/backend";
import { isEqual } from "es-toolkit";
import { onCall } from "firebase-functions/https";
import { defineInt } from "firebase-functions/params";
import { handlers } from "../commands";
import { callerOf } from "../runner/caller";
import { markFailure } from "../runner/markFailure";
import { createCommandRunner } from "../runner/runCommand";
import { dependencies } from "../runtime";

const runCommand = createCommandRunner(dependencies, handlers);

/** One callable for every write, so that one warm instance serves the whole night. */
export const command = onCall<unknown>(
  {
    region: FUNCTIONS_REGION,
    memory: "512MiB",
    minInstances: defineInt("WARM_INSTANCES", { default: 1 }),
  },
  ({ auth, data }) =>
    isEqual(data, PING) ? { ok: true } : runCommand(callerOf(auth?.token), data).catch(markFailure),
);
