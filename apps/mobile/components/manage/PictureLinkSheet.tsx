import { pictureLink } from "@banquette/domain/model/media";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useZodForm } from "@/hooks/useZodForm";
import { Button } from "../ui/Button";
import { FormField } from "../ui/FormField";
import { FormSheet } from "../ui/FormSheet";

const schema = z.object({ link: pictureLink });

interface Props {
  onChoose: (link: string) => void;
  onClose: () => void;
}

export function PictureLinkSheet({ onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useZodForm(schema, { link: "" });
  const choose = handleSubmit(({ link }) => {
    onChoose(link);
    onClose();
  });

  return (
    <FormSheet
      title={t("picture.link")}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t("picture.useLink")} onPress={choose} />}
    >
      <FormField
        autoFocus
        control={control}
        name="link"
        kind="url"
        label={t("picture.linkLabel")}
        onSubmitEditing={() => void choose()}
      />
    </FormSheet>
  );
}
