import { CheckoutScreen } from "@/components/checkout/CheckoutScreen";
import { WithBill } from "@/components/tablePanel/WithBill";

export default function CheckoutRoute() {
  return <WithBill screen={CheckoutScreen} />;
}
