import { deferred } from "@/components/shell/deferred";

export default deferred(({ NewEventScreen, WithVenue }) => <WithVenue screen={NewEventScreen} />);
