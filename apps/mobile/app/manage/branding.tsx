import { BrandingScreen } from "@/components/manage/branding/BrandingScreen";
import { WithVenue } from "@/components/manage/WithVenue";

export default function BrandingRoute() {
  return <WithVenue screen={BrandingScreen} />;
}
