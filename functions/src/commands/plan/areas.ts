import { addArea, editArea, removeArea } from "@banquette/domain/setup/plan/areas";
import { handle } from "../../runner/handler";
import { atVenueOf } from "../../store/filters";
import type { Reader } from "../../store/reader";

const read = async (reader: Reader, { areaId }: { areaId: string }) => ({
  area: await reader.get("areas", areaId),
});

export const areaHandlers = [
  handle(addArea, {
    transactional: true,
    read: async (reader, _command, { caller }) => ({
      areas: await reader.find("areas", [atVenueOf(caller)]),
    }),
  }),
  handle(editArea, { read }),
  handle(removeArea, { read }),
];
