import { deferred } from "@/components/shell/deferred";

export default deferred(({ ProgrammeScreen, WithVenue }) => <WithVenue screen={ProgrammeScreen} />);
