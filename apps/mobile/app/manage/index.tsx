import { ManageHomeScreen } from "@/components/manage/home/ManageHomeScreen";
import { WithVenue } from "@/components/manage/WithVenue";

export default function ManageHomeRoute() {
  return <WithVenue screen={ManageHomeScreen} />;
}
