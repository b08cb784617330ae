import { FUNCTIONS_REGION } from "@banquette/domain/backend";
import { onCall } from "firebase-functions/https";
import { followProfile } from "../account/followProfile";
import { gatherData } from "../account/gatherData";
import { callerOf } from "../runner/caller";
import { markFailure } from "../runner/markFailure";
import { dependencies } from "../runtime";
import { whenUpdated } from "../triggers";

export const profileUpdated = whenUpdated("profiles", followProfile);

/** Not a command, whose answer would be kept in its receipt. */
export const exportData = onCall({ region: FUNCTIONS_REGION }, ({ auth }) =>
  gatherData(dependencies, callerOf(auth?.token)).catch(markFailure),
);
