import { resetStaffPassword } from "@banquette/domain/setup/team/resetStaffPassword";
import { handle } from "../../runner/handler";
import { hashForManager } from "./hashForManager";
import { readSignIn } from "./reads";

export const resetStaffPasswordHandler = handle(resetStaffPassword, {
  async read(reader, command, { caller }) {
    const signIn = await readSignIn(reader, command.userId);
    const passwordHash = signIn && (await hashForManager(reader, command, caller));
    return passwordHash ? { ...signIn, passwordHash } : null;
  },
});
