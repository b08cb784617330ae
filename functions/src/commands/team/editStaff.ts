import { editStaff } from "@banquette/domain/setup/team/editStaff";
import { handle } from "../../runner/handler";
import { teamReads } from "./reads";

export const editStaffHandler = handle(editStaff, teamReads);
