import { deferred } from "@/components/shell/deferred";

export default deferred(({ ManagedEventScreen, WithManagedEvent }) => (
  <WithManagedEvent screen={ManagedEventScreen} />
));
