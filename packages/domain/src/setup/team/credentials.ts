import { chunk } from "es-toolkit/array/chunk";
import { z } from "zod";
import { staffIdentifier } from "../../model/staffLogin";
import { fold } from "../../search";

export const newIdentifier = z.string().transform((typed, context) => {
  const { data: login } = staffIdentifier.safeParse(typed);
  if (login) return login;
  context.addIssue({ code: "custom", params: { problem: "staff_identifier" } });
  return z.NEVER;
});

const wordsOf = (name: string) => fold(name).match(/[a-z0-9]+/g) ?? [];

/** Identifiers are unique across venues, so the venue's name leads. */
export const suggestIdentifier = (venueName: string, personName: string) =>
  `${wordsOf(venueName).join("").slice(0, 16) || "staff"}.${wordsOf(personName)[0]?.slice(0, 20) ?? ""}`;

/** 32 symbols, so that a random byte picks among them evenly. None is mistaken for another. */
const SYMBOLS = "abcdefghijkmnpqrstuvwxyz23456789";

/** 60 random bits, in groups that can be read out across a bar. */
export function generatePassword(randomBytes: (count: number) => Uint8Array) {
  const symbols = Array.from(randomBytes(12), (byte) => SYMBOLS.charAt(byte % SYMBOLS.length));
  return chunk(symbols, 4)
    .map((group) => group.join(""))
    .join("-");
}
