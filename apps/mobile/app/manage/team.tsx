import { TeamScreen } from "@/components/manage/team/TeamScreen";
import { WithVenue } from "@/components/manage/WithVenue";

export default function TeamRoute() {
  return <WithVenue screen={TeamScreen} />;
}
