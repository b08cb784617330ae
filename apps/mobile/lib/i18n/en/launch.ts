import { account, accountRefusals } from "./account";
import { booking, bookingRefusals } from "./booking";
import { common, commonRefusals, fieldProblems } from "./common";
import { door, doorRefusals } from "./door";
import { language } from "./language";
import { pass, passRefusals } from "./pass";
import { service, serviceRefusals } from "./service";
import { signIn, signInRefusals } from "./signIn";
import { staff } from "./staff";
import { venues } from "./venues";

export const launch = {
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
  refusal: {
    ...commonRefusals,
    ...bookingRefusals,
    ...signInRefusals,
    ...doorRefusals,
    ...passRefusals,
    ...accountRefusals,
    ...serviceRefusals,
  },
  invalid: {
    ...fieldProblems,
  },
};
