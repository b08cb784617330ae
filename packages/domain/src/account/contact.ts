import { z } from "zod";
import { text } from "../fields";
import { LIMITS } from "../limits";

const LONGEST_EMAIL = 254;

export const emailAddress = z.string().trim().toLowerCase().max(LONGEST_EMAIL).pipe(z.email());

export const personName = text(LIMITS.nameLength).min(1);

export const newPassword = z.string().min(LIMITS.passwordMinLength).max(LIMITS.passwordMaxLength);
