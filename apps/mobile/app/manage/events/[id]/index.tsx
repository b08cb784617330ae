import { ManagedEventScreen } from "@/components/manage/events/ManagedEventScreen";
import { WithManagedEvent } from "@/components/manage/events/WithManagedEvent";

export default function ManagedEventRoute() {
  return <WithManagedEvent screen={ManagedEventScreen} />;
}
