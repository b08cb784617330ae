import { deferred } from "@/components/shell/deferred";

export default deferred(({ GuestOrderScreen, WithPass }) => <WithPass screen={GuestOrderScreen} />);
