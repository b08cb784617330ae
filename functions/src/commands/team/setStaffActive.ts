import { setStaffActive } from "@banquette/domain/setup/team/setStaffActive";
import { handle } from "../../runner/handler";
import { teamReads } from "./reads";

export const setStaffActiveHandler = handle(setStaffActive, teamReads);
