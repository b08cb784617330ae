import { useVenueTime } from "./useFormat";

/** Words a date like `2027-06-12`, which belongs to no zone. A half-typed one has no words. */
export function useCalendarDay() {
  const { longDay } = useVenueTime({ timezone: "UTC" });
  return (date: string) => {
    const midnight = Date.parse(date);
    return Number.isNaN(midnight) ? "" : longDay(midnight);
  };
}
