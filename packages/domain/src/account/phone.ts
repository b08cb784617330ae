import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";
import { z } from "zod";

const LONGEST_TYPED_PHONE = 40;

/** A phone number as typed in `region`, turned into its international form. */
export const phoneNumber = (region?: string | null) =>
  z
    .string()
    .max(LONGEST_TYPED_PHONE)
    .transform((typed, context) => {
      const country = region && isSupportedCountry(region) ? region : undefined;
      const parsed = parsePhoneNumberFromString(typed.trim().replace(/^00/, "+"), country);
      if (parsed?.isValid()) return parsed.formatInternational();
      context.addIssue({ code: "custom", params: { problem: "phone" } });
      return z.NEVER;
    });
