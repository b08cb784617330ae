import { openSettings } from "expo-linking";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import type { CameraState } from "@/hooks/useCamera";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { Column, Row } from "../ui/Layout";
import { Text } from "../ui/Text";
import { useLargeText } from "../ui/useLargeText";

interface Props {
  state: Exclude<CameraState, "paused" | "ready">;
  onAsk: () => void;
}

export function CameraPrompt({ state, onAsk }: Props) {
  const { t } = useTranslation();
  const largeText = useLargeText();
  // A page cannot open the browser's settings.
  const problem = state === "denied" && Platform.OS === "web" ? "blocked" : state;
  return (
    <Card>
      <Row gap="md">
        {!largeText && <IconTile icon="camera" />}
        <Column fill>
          <Text variant="row">{t(`door.camera.${problem}.title`)}</Text>
          <Text variant="meta" ink="secondary">
            {t(`door.camera.${problem}.text`)}
          </Text>
        </Column>
      </Row>
      <Button
        variant={problem === "unasked" ? "primary" : "secondary"}
        label={t(`door.camera.${problem}.action`)}
        onPress={problem === "denied" ? openSettings : onAsk}
      />
    </Card>
  );
}
