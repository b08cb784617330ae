import type { Language } from "@banquette/domain/language";
import type { Mail } from "../mail/mailer";

export const codeMail: Record<Language, (code: string, minutes: number) => Omit<Mail, "to">> = {
  en: (code, minutes) => ({
    subject: `${code} is your Banquette code`,
    text: `Your Banquette code is ${code}.\n\nIt works once, for ${minutes} minutes. If you did not ask for it, you can ignore this email.`,
  }),
  fr: (code, minutes) => ({
    subject: `${code} est votre code Banquette`,
    text: `Votre code Banquette est ${code}.\n\nIl est valable une fois, pendant ${minutes} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.`,
  }),
};
