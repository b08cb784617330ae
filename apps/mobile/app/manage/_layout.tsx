import { deferred } from "@/components/shell/deferred";

export default deferred(({ ManageLayout }) => <ManageLayout />);
