import { deferred } from "@/components/shell/deferred";

export default deferred(({ StaffSignInScreen }) => <StaffSignInScreen />);
