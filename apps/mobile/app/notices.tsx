import { deferred } from "@/components/shell/deferred";

export default deferred(({ NoticesScreen }) => <NoticesScreen />);
