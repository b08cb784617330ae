import { deferred } from "@/components/shell/deferred";

export default deferred(({ BrandingScreen, WithVenue }) => <WithVenue screen={BrandingScreen} />);
