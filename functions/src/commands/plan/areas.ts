import { addArea, editArea, removeArea } from "@banquette/domain/setup/plan/areas";
import { handle } from "../../runner/handler";
import type { Reader } from "../../store/reader";

const read = async (reader: Reader, { areaId }: { areaId: string }) => ({
  area: await reader.get("areas", areaId),
});

export const areaHandlers = [
  handle(addArea, {
    transactional: true,
    read: async (reader, _command, { caller: { venueId = "" } }) => ({
      areas: await reader.find("areas", [["venueId", "==", venueId]]),
    }),
  }),
  handle(editArea, { read }),
  handle(removeArea, { read }),
];
