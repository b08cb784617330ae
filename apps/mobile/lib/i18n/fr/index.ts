import type { en } from "../en";
import { floor, floorRefusals } from "./floor";
import { launch } from "./launch";
import { manage, manageProblems, manageRefusals } from "./manage";
import { manageEvents, manageEventsProblems, manageEventsRefusals } from "./manageEvents";
import { manageMenu, manageMenuProblems, manageMenuRefusals } from "./manageMenu";
import { managePlan, managePlanProblems, managePlanRefusals } from "./managePlan";
import { report } from "./report";

export const fr: typeof en = {
  ...launch,
  ...floor,
  ...report,
  ...manage,
  ...manageEvents,
  ...managePlan,
  ...manageMenu,
  refusal: {
    ...launch.refusal,
    ...floorRefusals,
    ...manageRefusals,
    ...manageEventsRefusals,
    ...managePlanRefusals,
    ...manageMenuRefusals,
  },
  invalid: {
    ...launch.invalid,
    ...manageProblems,
    ...manageEventsProblems,
    ...managePlanProblems,
    ...manageMenuProblems,
  },
};
