import { deferred } from "@/components/shell/deferred";

export default deferred(({ FloorPlanScreen, WithEvent }) => <WithEvent screen={FloorPlanScreen} />);
