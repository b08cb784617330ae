import { deferred } from "@/components/shell/deferred";

export default deferred(({ EventDetailScreen, WithEvent }) => (
  <WithEvent screen={EventDetailScreen} />
));
