import { TablePanelScreen } from "@/components/tablePanel/TablePanelScreen";
import { WithBill } from "@/components/tablePanel/WithBill";

export default function TablePanelRoute() {
  return <WithBill screen={TablePanelScreen} />;
}
