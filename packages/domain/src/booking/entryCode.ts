export const ENTRY_CODE_LENGTH = 22;

/** Crockford's base 32, which survives being read aloud and typed: 110 random bits a code. */
export const ENTRY_CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

const WELL_FORMED = new RegExp(`^[${ENTRY_CODE_ALPHABET}]{${ENTRY_CODE_LENGTH}}$`);

/** Forgives case, spaces, dashes and look-alike letters. */
export const normalizeEntryCode = (typed: string) =>
  typed.toUpperCase().replace(/[\s-]/g, "").replace(/O/g, "0").replace(/[IL]/g, "1");

export const isWellFormedEntryCode = (code: string) => WELL_FORMED.test(normalizeEntryCode(code));
