import { AddOrderScreen } from "@/components/tablePanel/AddOrderScreen";
import { WithBill } from "@/components/tablePanel/WithBill";

export default function AddOrderRoute() {
  return <WithBill screen={AddOrderScreen} />;
}
