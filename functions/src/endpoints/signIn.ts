import { FUNCTIONS_REGION } from "@banquette/domain/backend";
import { onCall } from "firebase-functions/https";
import { markFailure } from "../runner/markFailure";
import { dependencies, smtpUrl } from "../runtime";
import { handleSignIn } from "../signIn";

/** Apart from `command`, so that hashing a password never delays a scan. */
export const signIn = onCall<unknown>(
  { region: FUNCTIONS_REGION, memory: "512MiB", secrets: [smtpUrl] },
  ({ data, rawRequest }) => handleSignIn(dependencies, data, rawRequest.ip).catch(markFailure),
);
