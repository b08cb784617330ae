import { deferred } from "@/components/shell/deferred";

export default deferred(({ ProfileScreen }) => <ProfileScreen />);
