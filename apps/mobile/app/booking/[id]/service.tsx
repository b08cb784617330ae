import { TableServiceScreen } from "@/components/service/TableServiceScreen";
import { WithPass } from "@/components/booking/WithPass";

export default function TableServiceRoute() {
  return <WithPass screen={TableServiceScreen} />;
}
