import { colord } from "colord";
import { z } from "zod";
import { phoneNumber } from "../../account/phone";
import { text } from "../../fields";
import { LIMITS } from "../../limits";
import { pictureSource } from "../../model/media";
import { isTimeZone } from "./timeZones";

export const streetAddress = text(200);

/** With or without its #, in three digits or six. */
export const brandColor = z
  .string()
  .trim()
  .refine((typed) => /^#?(?:[\da-f]{3}){1,2}$/i.test(typed), { params: { problem: "hex_colour" } })
  .transform((typed) => colord(typed.replace(/^#?/, "#")).toHex().toUpperCase());

/** `region` is the country of a phone number that is typed without its code. */
export const venueDetails = (region?: string | null) =>
  z.object({
    name: text(LIMITS.nameLength).min(1),
    city: text(LIMITS.nameLength).min(1),
    address: streetAddress.min(1),
    phone: phoneNumber(region, { optional: true }),
    timezone: z.string().refine(isTimeZone),
    logoUrl: pictureSource,
    primaryColor: brandColor,
    accentColor: brandColor,
  });
export type VenueDetails = z.output<ReturnType<typeof venueDetails>>;
