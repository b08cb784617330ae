import { EventTablesScreen } from "@/components/manage/events/EventTablesScreen";
import { WithManagedEvent } from "@/components/manage/events/WithManagedEvent";

export default function EventTablesRoute() {
  return <WithManagedEvent screen={EventTablesScreen} />;
}
