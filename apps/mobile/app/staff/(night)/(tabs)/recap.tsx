import { deferred } from "@/components/shell/deferred";

export default deferred(({ RecapScreen }) => <RecapScreen />);
