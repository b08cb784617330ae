import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Layout";
import { useLargeText } from "../ui/useLargeText";

interface Props {
  /** Without a camera there is no torch, and the code's field is on the screen already. */
  hasCamera: boolean;
  torch: boolean;
  onTorch: (on: boolean) => void;
  onType: () => void;
}

export function ScannerTools({ hasCamera, torch, onTorch, onType }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const largeText = useLargeText();
  const typeCode = { label: t("door.typeCode"), onPress: onType };

  return (
    <Row>
      {hasCamera && (
        <IconButton
          icon="flashlight"
          variant={torch ? "accent" : "plain"}
          label={t(torch ? "door.torchOff" : "door.torchOn")}
          onPress={() => onTorch(!torch)}
        />
      )}
      <Button
        fill
        variant="secondary"
        label={t("door.guestList")}
        onPress={() => router.push("/staff/guests")}
      />
      {hasCamera && largeText && <IconButton icon="keypad" {...typeCode} />}
      {hasCamera && !largeText && <Button fill variant="secondary" {...typeCode} />}
    </Row>
  );
}
