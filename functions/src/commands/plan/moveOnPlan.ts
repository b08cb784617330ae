import { moveOnPlan } from "@banquette/domain/setup/plan/moveOnPlan";
import { handle } from "../../runner/handler";

export const moveOnPlanHandler = handle(moveOnPlan, {
  async read(reader, { pieceId }) {
    const [table, area] = await Promise.all([
      reader.get("tables", pieceId),
      reader.get("areas", pieceId),
    ]);
    return { piece: table ?? area };
  },
});
