import { ProgrammeScreen } from "@/components/manage/events/ProgrammeScreen";
import { WithVenue } from "@/components/manage/WithVenue";

export default function ProgrammeRoute() {
  return <WithVenue screen={ProgrammeScreen} />;
}
