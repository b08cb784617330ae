import { z } from "zod";
import { instant } from "../fields";
import { DAY } from "../time";

/** An uploaded picture. It is never replaced, which is what lets every cache keep it for good. */
export const mediaSchema = z.object({
  id: z.string(),
  venueId: z.string(),
  base64: z.string().default(""),
  /** Null while a venue or an event shows it. */
  expiresAt: instant.nullable().default(null),
});
export type Media = z.infer<typeof mediaSchema>;

export const UNSHOWN_PICTURE_KEPT = 7 * DAY;

const PICTURE_BYTES = 500_000;
export const PICTURE_BASE64_LENGTH = Math.floor(PICTURE_BYTES / 3) * 4;
const LONGEST_LINK = 2_000;

/** Where an uploaded picture is served, relative to the functions' own address. */
export const MEDIA_PATH = "/media/";

/** How each format's first bytes read in base64. SVG is left out because it can carry script. */
const SIGNATURES = { "image/jpeg": "/9j/", "image/png": "iVBORw0KGgo" };

/** Goes by the picture's own bytes, never by what its sender calls it. */
export const rasterTypeOf = (base64: string) =>
  Object.entries(SIGNATURES).find(([, signature]) => base64.startsWith(signature))?.[0];

const secureUrl = z.url({ protocol: /^https$/ });

/** Phones refuse to load a picture over plain HTTP. */
export const pictureLink = z
  .string()
  .trim()
  .max(LONGEST_LINK, { abort: true })
  .refine((link) => secureUrl.safeParse(link).success, { params: { problem: "picture_link" } });

/** What a logo or a cover holds: nothing, a pasted link, or a path that `MediaStore` completes. */
export const pictureSource = z.union([
  z.literal(""),
  z.string().regex(/^\/?[\w-]{1,40}\/[\w-]{1,128}$/),
  pictureLink,
]);
