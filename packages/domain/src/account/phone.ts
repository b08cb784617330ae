import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";
import { z } from "zod";
import { personName } from "./contact";

const LONGEST_TYPED_PHONE = 40;

/** A phone number as typed in `region`, turned into its international form. */
export const phoneNumber = (region?: string | null, { optional = false } = {}) =>
  z
    .string()
    .max(LONGEST_TYPED_PHONE)
    .transform((typed, context) => {
      if (optional && typed.trim() === "") return "";
      const country = region && isSupportedCountry(region) ? region : undefined;
      const parsed = parsePhoneNumberFromString(typed.trim().replace(/^00/, "+"), country);
      if (parsed?.isValid()) return parsed.formatInternational();
      context.addIssue({ code: "custom", params: { problem: "phone" } });
      return z.NEVER;
    });

export const contactDetails = (region: string | null) =>
  z.object({ displayName: personName, phone: phoneNumber(region) });
