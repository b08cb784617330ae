import { deferred } from "@/components/shell/deferred";

export default deferred(({ BookingConfirmedScreen, WithPass }) => (
  <WithPass screen={BookingConfirmedScreen} />
));
