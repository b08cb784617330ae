import { NewEventScreen } from "@/components/manage/events/NewEventScreen";
import { WithVenue } from "@/components/manage/WithVenue";

export default function NewEventRoute() {
  return <WithVenue screen={NewEventScreen} />;
}
