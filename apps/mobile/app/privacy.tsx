import { deferred } from "@/components/shell/deferred";

export default deferred(({ PrivacyScreen }) => <PrivacyScreen />);
