import { deferred } from "@/components/shell/deferred";

export default deferred(({ TeamScreen, WithVenue }) => <WithVenue screen={TeamScreen} />);
