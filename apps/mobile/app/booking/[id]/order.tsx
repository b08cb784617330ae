import { GuestOrderScreen } from "@/components/service/GuestOrderScreen";
import { WithPass } from "@/components/booking/WithPass";

export default function GuestOrderRoute() {
  return <WithPass screen={GuestOrderScreen} />;
}
