import { FloorPlanScreen } from "@/components/booking/FloorPlanScreen";
import { WithEvent } from "@/components/events/WithEvent";

export default function TablesRoute() {
  return <WithEvent screen={FloorPlanScreen} />;
}
