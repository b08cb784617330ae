import { deferred } from "@/components/shell/deferred";

export default deferred(({ TableServiceScreen, WithPass }) => (
  <WithPass screen={TableServiceScreen} />
));
