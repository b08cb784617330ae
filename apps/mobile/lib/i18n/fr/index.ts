import type { en } from "../en";
import { account, accountRefusals } from "./account";
import { booking, bookingRefusals } from "./booking";
import { common, commonRefusals, fieldProblems } from "./common";
import { door, doorRefusals } from "./door";
import { floor, floorRefusals } from "./floor";
import { language } from "./language";
import { manage, manageProblems, manageRefusals } from "./manage";
import { manageEvents, manageEventsProblems, manageEventsRefusals } from "./manageEvents";
import { manageMenu, manageMenuProblems, manageMenuRefusals } from "./manageMenu";
import { managePlan, managePlanProblems, managePlanRefusals } from "./managePlan";
import { pass, passRefusals } from "./pass";
import { report } from "./report";
import { service, serviceRefusals } from "./service";
import { signIn, signInRefusals } from "./signIn";
import { staff } from "./staff";
import { venues } from "./venues";

export const fr: typeof en = {
  ...common,
  ...language,
  ...venues,
  ...booking,
  ...signIn,
  ...staff,
  ...door,
  ...pass,
  ...account,
  ...service,
  ...floor,
  ...report,
  ...manage,
  ...manageEvents,
  ...managePlan,
  ...manageMenu,
  refusal: {
    ...commonRefusals,
    ...bookingRefusals,
    ...signInRefusals,
    ...doorRefusals,
    ...passRefusals,
    ...accountRefusals,
    ...serviceRefusals,
    ...floorRefusals,
    ...manageRefusals,
    ...manageEventsRefusals,
    ...managePlanRefusals,
    ...manageMenuRefusals,
  },
  invalid: {
    ...fieldProblems,
    ...manageProblems,
    ...manageEventsProblems,
    ...managePlanProblems,
    ...manageMenuProblems,
  },
};
