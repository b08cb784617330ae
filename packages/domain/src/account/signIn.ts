import { z } from "zod";
import type { Refusal } from "../commands/decision";
import { orDefault } from "../fields";
import { languageSchema } from "../language";
import { LIMITS } from "../limits";
import { emailAddress, newPassword, personName } from "./contact";
import { phoneNumber } from "./phone";

export const SIGN_IN_CODE_LENGTH = 6;

export const signInCode = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ""))
  .refine((code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code), {
    params: { problem: "code" },
  });

export const staffCredentials = z.object({
  login: z.string().trim().min(1).max(LIMITS.nameLength),
  password: z.string().min(1).max(LIMITS.passwordMaxLength),
});

const addressee = z.object({ email: emailAddress, language: orDefault(languageSchema, "en") });

export const signInRequestSchema = z.discriminatedUnion("type", [
  staffCredentials.extend({ type: z.literal("staff") }),
  addressee.extend({ type: z.literal("requestCode") }),
  addressee.extend({
    type: z.literal("redeemCode"),
    code: signInCode,
    /** These fill a new account's profile, and never overwrite one that is filled. */
    displayName: personName.nullish(),
    phone: phoneNumber().nullish(),
    /** Sets the password, which is also how a forgotten one is reset. */
    password: newPassword.nullish(),
  }),
]);

export type SignInRequest<Type = string> = Extract<
  z.output<typeof signInRequestSchema>,
  { type: Type }
>;

export type SignInRefusal = Refusal<
  | "invalid_input"
  | "wrong_credentials"
  | "wrong_code"
  | "code_expired"
  | "too_many_attempts"
  | "mail_failed"
>;

/** Asking for a code succeeds without a token. */
export type SignInResult = { ok: true; token?: string } | SignInRefusal;
