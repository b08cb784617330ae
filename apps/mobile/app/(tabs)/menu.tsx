import { deferred } from "@/components/shell/deferred";

export default deferred(({ MenuScreen }) => <MenuScreen />);
