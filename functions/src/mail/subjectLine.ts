import { chunk } from "es-toolkit";

/** An encoded word may be 75 characters long, which this many fill at worst. */
const CHARACTERS_PER_WORD = 11;

/**
 * One line that reads as it was typed. Mail apps decode whatever looks like an RFC 2047 encoded
 * word, and Nodemailer lets those through, so a subject that has one is encoded whole.
 */
export function subjectLine(text: string) {
  const line = text.replace(/[\p{Cc}\p{Zl}\p{Zp}]+/gu, " ");
  if (!line.includes("=?")) return line;
  return chunk([...line], CHARACTERS_PER_WORD)
    .map((part) => `=?UTF-8?B?${Buffer.from(part.join("")).toString("base64")}?=`)
    .join(" ");
}
