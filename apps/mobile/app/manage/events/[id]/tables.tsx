import { deferred } from "@/components/shell/deferred";

export default deferred(({ EventTablesScreen, WithManagedEvent }) => (
  <WithManagedEvent screen={EventTablesScreen} />
));
