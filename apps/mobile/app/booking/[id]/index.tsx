import { BookingDetailScreen } from "@/components/booking/BookingDetailScreen";
import { WithPass } from "@/components/booking/WithPass";

export default function BookingRoute() {
  return <WithPass screen={BookingDetailScreen} />;
}
