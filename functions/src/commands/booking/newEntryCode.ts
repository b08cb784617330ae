import { ENTRY_CODE_ALPHABET, ENTRY_CODE_LENGTH } from "@banquette/domain/booking/entryCode";
import { customAlphabet } from "nanoid";

export const newEntryCode = customAlphabet(ENTRY_CODE_ALPHABET, ENTRY_CODE_LENGTH);
