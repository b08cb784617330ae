import { EventDetailScreen } from "@/components/events/EventDetailScreen";
import { WithEvent } from "@/components/events/WithEvent";

export default function EventRoute() {
  return <WithEvent screen={EventDetailScreen} />;
}
