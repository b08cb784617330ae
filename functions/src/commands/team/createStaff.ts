import { createStaff } from "@banquette/domain/setup/team/createStaff";
import { handle } from "../../runner/handler";
import { hashSecret } from "../../signIn/secrets";

export const createStaffHandler = handle(createStaff, {
  async read(reader, { login, password }) {
    const [existing, passwordHash] = await Promise.all([
      reader.get("staffLogins", login),
      hashSecret(password),
    ]);
    return { taken: existing !== null, passwordHash };
  },
});
