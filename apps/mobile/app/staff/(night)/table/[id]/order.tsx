import { deferred } from "@/components/shell/deferred";

export default deferred(({ AddOrderScreen, WithBill }) => <WithBill screen={AddOrderScreen} />);
