import { WithPass } from "@/components/booking/WithPass";
import { FullScreenQr } from "@/components/pass/FullScreenQr";

export default function CodeRoute() {
  return <WithPass screen={FullScreenQr} />;
}
