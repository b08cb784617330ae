import { deferred } from "@/components/shell/deferred";

export default deferred(({ ManageHomeScreen, WithVenue }) => (
  <WithVenue screen={ManageHomeScreen} />
));
