import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { useLargeText } from "../ui/useLargeText";
import { Avatar } from "./Avatar";

export function PersonHeading({
  name = "",
  title,
  detail,
}: {
  name?: string;
  title: string;
  detail?: string | null;
}) {
  const largeText = useLargeText();
  return (
    <Row gap="lg">
      {!largeText && <Avatar name={name} />}
      <Column fill gap="xs">
        <Text variant="section">{title}</Text>
        <Text variant="meta" ink="secondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
