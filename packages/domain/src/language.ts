import { z } from "zod";

export const languageSchema = z.enum(["en", "fr"]);
export type Language = z.infer<typeof languageSchema>;

/** How the server writes dates and amounts, having no device to ask. */
export const LOCALES: Record<Language, string> = { en: "en-GB", fr: "fr-FR" };
