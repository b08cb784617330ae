import { createStaffHandler } from "./createStaff";
import { editStaffHandler } from "./editStaff";
import { resetStaffPasswordHandler } from "./resetStaffPassword";
import { setStaffActiveHandler } from "./setStaffActive";

export const teamHandlers = [
  createStaffHandler,
  editStaffHandler,
  resetStaffPasswordHandler,
  setStaffActiveHandler,
];
