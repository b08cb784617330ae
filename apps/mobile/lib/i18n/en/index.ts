import { booking, bookingRefusals } from "./booking";
import { common, commonRefusals, fieldProblems } from "./common";
import { door, doorRefusals } from "./door";
import { signIn, signInRefusals } from "./signIn";
import { staff } from "./staff";
import { venues } from "./venues";

export const en = {
  ...common,
  ...venues,
  ...booking,
  ...signIn,
  ...staff,
  ...door,
  refusal: {
    ...commonRefusals,
    ...bookingRefusals,
    ...signInRefusals,
    ...doorRefusals,
  },
  invalid: {
    ...fieldProblems,
  },
};

export type Reason = keyof typeof en.refusal;

export const isReason = (code: string): code is Reason => code in en.refusal;

export const isFieldProblem = (name: unknown): name is keyof typeof en.invalid =>
  typeof name === "string" && name in en.invalid;
