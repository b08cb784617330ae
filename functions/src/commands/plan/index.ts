import { addTableHandler } from "./addTable";
import { areaHandlers } from "./areas";
import { editTableHandler } from "./editTable";
import { moveOnPlanHandler } from "./moveOnPlan";
import { removeTableHandler } from "./removeTable";

export const planHandlers = [
  addTableHandler,
  editTableHandler,
  moveOnPlanHandler,
  removeTableHandler,
  ...areaHandlers,
];
