import { resetStaffPassword } from "@banquette/domain/setup/team/resetStaffPassword";
import { handle } from "../../runner/handler";
import { readReset } from "./reads";

export const resetStaffPasswordHandler = handle(resetStaffPassword, { read: readReset });
