import { deferred } from "@/components/shell/deferred";

export default deferred(({ CheckoutScreen, WithBill }) => <WithBill screen={CheckoutScreen} />);
