import { deferred } from "@/components/shell/deferred";

export default deferred(({ WalkInScreen }) => <WalkInScreen />);
