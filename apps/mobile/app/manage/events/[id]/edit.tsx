import { EditEventScreen } from "@/components/manage/events/EditEventScreen";
import { WithManagedEvent } from "@/components/manage/events/WithManagedEvent";

export default function EditEventRoute() {
  return <WithManagedEvent screen={EditEventScreen} />;
}
