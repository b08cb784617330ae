import { useLive } from "@/hooks/useLive";
import { useStaff } from "@/hooks/useStaff";
import { venueMenu } from "@/lib/firebase/queries/catalogue";

/** The menu of the account's venue, without the archived items. */
export function useOwnMenu() {
  const { data, ...load } = useLive(venueMenu(useStaff().venueId));
  return { ...load, data: data?.filter((item) => !item.archived) };
}
