import { endShift } from "@banquette/domain/shift/endShift";
import { handle } from "../../runner/handler";

export const endShiftHandler = handle(endShift, {
  async read(reader, { eventId, staffId }) {
    const [shifts, payments] = await Promise.all([
      reader.find("shifts", [
        ["eventId", "==", eventId],
        ["staffId", "==", staffId],
      ]),
      reader.find("payments", [
        ["eventId", "==", eventId],
        ["drawerId", "==", staffId],
      ]),
    ]);
    // After the shifts: a count that this read misses has changed them, which fails the commit.
    const cashUps = await reader.find("cashUps", [
      ["eventId", "==", eventId],
      ["staffId", "==", staffId],
    ]);
    return { shifts, payments, cashUps };
  },
});
