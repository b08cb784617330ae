import { scanEntry } from "@banquette/domain/door/scanEntry";
import { handle } from "../../runner/handler";

export const scanEntryHandler = handle(scanEntry, {
  async read(reader, { eventId, code, bookingId }, { caller }) {
    async function findBooking() {
      const hinted = await reader.get("bookings", bookingId);
      if (hinted?.entryCode === code) return hinted;
      const [found] = await reader.find("bookings", [
        ["entryCode", "==", code],
        ["venueId", "==", caller.venueId ?? null],
      ]);
      return found ?? null;
    }
    const [event, booking] = await Promise.all([reader.get("events", eventId), findBooking()]);
    return { event, booking };
  },
});
