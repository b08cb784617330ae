import type { Venue } from "@banquette/domain/model/venue";
import { white } from "@/lib/design/tokens";
import { Picture } from "../ui/Picture";

export function VenueLogo({
  venue,
  size,
}: {
  venue: Pick<Venue, "name" | "logoUrl">;
  size: number;
}) {
  return (
    <Picture
      source={venue.logoUrl}
      venueName={venue.name}
      initialsSize={size * 0.36}
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        borderWidth: 1,
        borderColor: white(12),
      }}
    />
  );
}
