import { deferred } from "@/components/shell/deferred";

export default deferred(({ EditEventScreen, WithManagedEvent }) => (
  <WithManagedEvent screen={EditEventScreen} />
));
