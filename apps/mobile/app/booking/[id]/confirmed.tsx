import { BookingConfirmedScreen } from "@/components/booking/BookingConfirmedScreen";
import { WithPass } from "@/components/booking/WithPass";

export default function ConfirmedRoute() {
  return <WithPass screen={BookingConfirmedScreen} />;
}
