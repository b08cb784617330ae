import type { Pass } from "@banquette/domain/booking/pass";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import type Svg from "react-native-svg";
import { NOT_SHARED, useShareFile } from "@/hooks/useShareFile";
import { radii } from "@/lib/design/tokens";
import { Sheet } from "../ui/Sheet";
import { SubmitButton } from "../ui/SubmitButton";
import { Text } from "../ui/Text";
import { PassPicture, PICTURE_SIZE } from "./PassPicture";

/** A phone draws at its screen's density by itself, and iOS would not scale to a size given. */
const EXPORT_SIZE = Platform.select({
  web: { width: PICTURE_SIZE.width * 3, height: PICTURE_SIZE.height * 3 },
});

async function fileOf(picture: Svg) {
  const content = await new Promise<string | undefined>((resolve) =>
    picture.toDataURL(resolve, EXPORT_SIZE),
  );
  if (!content) return NOT_SHARED;
  return {
    name: "banquette-pass.png",
    mimeType: "image/png",
    content,
    encoding: "base64",
  } as const;
}

/** Shows what will be sent. Android can only save a drawing that has been on screen. */
export function SharePassSheet({ pass, onClose }: { pass: Pass; onClose: () => void }) {
  const { t } = useTranslation();
  const picture = useRef<Svg>(null);
  const request = useShareFile(fileOf);

  const footer = (
    <SubmitButton
      icon="share"
      label={t("pass.share.send")}
      request={request}
      onPress={() => picture.current && request.send(picture.current)}
    />
  );
  return (
    <Sheet title={t("pass.share.title")} onClose={onClose} footer={footer}>
      <Text variant="meta" ink="secondary">
        {t("pass.share.advice")}
      </Text>
      <View accessible role="img" aria-label={t("pass.share.picture")} style={styles.picture}>
        <PassPicture ref={picture} pass={pass} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: "center", borderRadius: radii.card, overflow: "hidden" },
});
