import { z } from "zod";
import { languageSchema } from "../language";

export const staffRoleSchema = z.enum(["door", "waiter", "bar", "manager"]);
export type StaffRole = z.infer<typeof staffRoleSchema>;

const roleSchema = z.enum(["guest", ...staffRoleSchema.options]);
export type Role = z.infer<typeof roleSchema>;

export const profileSchema = z.object({
  id: z.string(),
  userId: z.string(),
  role: roleSchema,
  /** The staff roles that this account may work, beside `role`. */
  roles: z.array(staffRoleSchema).default([]),
  venueId: z.string().nullable().default(null),
  displayName: z.string().default(""),
  phone: z.string().default(""),
  language: languageSchema.catch("en"),
  staffLogin: z.string().nullable().default(null),
  /** From the latest shift, so that a command can sign its work without another read. */
  nickname: z.string().default(""),
  active: z.boolean().default(true),
  /** Raised to void every token issued so far. */
  epoch: z.int().default(0),
});
export type Profile = z.infer<typeof profileSchema>;

export const guestProfile = (userId: string) =>
  profileSchema.parse({ id: userId, userId, role: "guest" });

/** A manager may do whatever other staff may, but staff are never guests. */
export function mayActAs(profile: Pick<Profile, "role" | "roles">, role: Role): boolean {
  if (role === "guest" || profile.role === "guest") return role === profile.role;
  return [profile.role, ...profile.roles].some((held) => held === role || held === "manager");
}
