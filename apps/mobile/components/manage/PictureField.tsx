import { uploadPicture } from "@banquette/domain/setup/venue/uploadPicture";
import { createContext, useContext, useState } from "react";
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCommand } from "@/hooks/useCommand";
import { useRequest } from "@/hooks/useRequest";
import { radii } from "@/lib/design/tokens";
import { pickPicture, type PictureUse } from "@/lib/device/pickPicture";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Column, Row } from "../ui/Layout";
import { Picture } from "../ui/Picture";
import { Text } from "../ui/Text";
import { PictureLinkSheet } from "./PictureLinkSheet";

/** Tells the form, so that it is not saved without a picture that is on its way. */
export const UploadingContext = createContext<((uploading: boolean) => void) | null>(null);

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  use: PictureUse;
  label: string;
  hint: string;
  venueName: string;
}

export function PictureField<Values extends FieldValues, Output>({
  control,
  name,
  use,
  label,
  hint,
  venueName,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const setUploading = useContext(UploadingContext);
  const [linking, setLinking] = useState(false);
  const upload = useCommand(uploadPicture);
  const choose = useRequest(async () => {
    const picked = await pickPicture(use);
    const result = picked?.ok ? await upload.send({ base64: picked.base64 }) : picked;
    if (result?.ok) onChange(result.url);
    return result ?? ({ ok: true } as const);
  });

  async function choosePhoto() {
    setUploading?.(true);
    await choose.send();
    setUploading?.(false);
  }

  return (
    <Card role="group" aria-label={label}>
      <Row gap="md">
        <Picture source={value} venueName={venueName} initialsSize={24} style={styles.picture} />
        <Column fill>
          <Text variant="row">{label}</Text>
          <Text variant="meta" ink="secondary">
            {hint}
          </Text>
        </Column>
        {value !== "" && (
          <IconButton icon="trash" label={t("picture.remove")} onPress={() => onChange("")} />
        )}
      </Row>
      <Callout text={choose.error} />
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          icon="image"
          label={t("picture.choose")}
          busy={choose.sending}
          onPress={choosePhoto}
        />
        <Button
          compact
          variant="secondary"
          icon="link"
          label={t("picture.link")}
          onPress={() => {
            choose.clearError();
            setLinking(true);
          }}
        />
      </ButtonRow>
      {linking && <PictureLinkSheet onChoose={onChange} onClose={() => setLinking(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: 64, height: 64, borderRadius: radii.field },
});
