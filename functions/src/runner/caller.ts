import { z } from "zod";

const callerSchema = z.object({
  uid: z.string(),
  email_verified: z.boolean().optional(),
  // Only a staff token has these. They count once the profile has confirmed them.
  venueId: z.string().optional(),
  epoch: z.int().optional(),
});

/** What a verified ID token says of whoever sent a command. */
export type Caller = z.infer<typeof callerSchema>;

export const callerOf = (token: object | undefined) => (token ? callerSchema.parse(token) : null);

export const claimsToBeStaff = (caller: Caller) => caller.venueId !== undefined;
