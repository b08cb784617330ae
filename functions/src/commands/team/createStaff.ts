import { createStaff } from "@banquette/domain/setup/team/createStaff";
import { handle } from "../../runner/handler";
import { hashForManager } from "./hashForManager";

export const createStaffHandler = handle(createStaff, {
  async read(reader, command, { caller }) {
    const taken = (await reader.get("staffLogins", command.login)) !== null;
    return { taken, passwordHash: taken ? null : await hashForManager(reader, command, caller) };
  },
});
