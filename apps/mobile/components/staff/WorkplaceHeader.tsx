import { useCurrentNight } from "@/hooks/useStaff";
import { useVenue } from "@/hooks/useVenue";
import { SyncButton } from "../sync/SyncButton";
import { BackHeader } from "../ui/BackHeader";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { VenueLogo } from "../venues/VenueLogo";

/** A top-level header between shifts, and a way back to the shift during one. */
export function WorkplaceHeader({ title }: { title: string }) {
  const { data: venue } = useVenue();
  if (useCurrentNight()) return <BackHeader title={title} parent="/staff" />;
  return (
    <>
      <Row>
        {venue && <VenueLogo venue={venue} size={40} />}
        <Column fill>
          <Text variant="row" numberOfLines={1}>
            {venue?.name}
          </Text>
        </Column>
        <SyncButton />
      </Row>
      <Text role="heading" variant="heading">
        {title}
      </Text>
    </>
  );
}
