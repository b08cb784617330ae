import { z } from "zod";
import { personName } from "../../account/contact";
import { mayActAs, staffRoleSchema, type Profile, type StaffRole } from "../../model/profile";

const inOrder = (roles: string[]) => staffRoleSchema.options.filter((role) => roles.includes(role));

export const memberDetails = z.object({
  displayName: personName,
  roles: z
    .array(staffRoleSchema)
    .max(staffRoleSchema.options.length)
    .refine((roles) => roles.length > 0, { params: { problem: "no_role" } })
    .overwrite(inOrder),
});
export type MemberDetails = z.infer<typeof memberDetails>;

export const rolesOf = ({ role, roles }: Profile) => inOrder([role, ...roles]);

/** The role that an account's token names, and that its shifts start on. */
export const mainRole = (roles: StaffRole[]) =>
  roles.reduce((main, role) => (role === "manager" ? role : main));

const runsTheVenue = (member: Profile) =>
  member.active && member.staffLogin !== null && mayActAs(member, "manager");

export interface TeamState {
  member: Profile | null;
  team: Profile[];
}

/** Whether somebody could still sign in and manage the venue after this change. */
export const keepsAManager = (team: Profile[], changed: Profile) =>
  team.some((member) => runsTheVenue(member.id === changed.id ? changed : member));

/** Voids the account's tokens. Its Auth user stays, so that its phone can hand in its outbox. */
export const signedOut = (member: Profile): Profile => ({ ...member, epoch: member.epoch + 1 });
