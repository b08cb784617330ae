import { LIMITS } from "@banquette/domain/limits";
import {
  readMenuFile,
  refusedFile,
  type MenuFile,
} from "@banquette/domain/setup/menu/readMenuFile";
import { useTranslation } from "react-i18next";
import { pickTextFile } from "@/lib/device/pickTextFile";
import { BackHeader } from "../../ui/BackHeader";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Field } from "../../ui/Field";
import { Column, Row } from "../../ui/Layout";
import { Screen } from "../../ui/Screen";
import { ScrollBody } from "../../ui/ScrollBody";
import { Section } from "../../ui/Section";
import { Text } from "../../ui/Text";

export type NamedFile = MenuFile & { name: string };

interface Props {
  pasted: string;
  onPaste: (text: string) => void;
  onRead: (file: NamedFile) => void;
}

async function pickMenuFile(): Promise<NamedFile | null> {
  const picked = await pickTextFile();
  if (!picked) return null;
  const { name, size, text } = picked;
  if (size > LIMITS.importBytes) return { name, ...refusedFile({ problem: "too_big" }) };
  return { name, ...readMenuFile(await text()) };
}

export function ImportSource({ pasted, onPaste, onRead }: Props) {
  const { t } = useTranslation();

  async function chooseFile() {
    const file = await pickMenuFile().catch(() => ({
      name: t("menuImport.file"),
      ...refusedFile({ problem: "unreadable" }),
    }));
    if (file) onRead(file);
  }

  return (
    <Screen
      title={t("menuImport.title")}
      header={<BackHeader title={t("menuImport.title")} parent="/manage/menu" />}
      footer={
        <Button
          label={t("menuImport.preview")}
          disabled={pasted === ""}
          onPress={() => onRead({ name: t("menuImport.pasted"), ...readMenuFile(pasted) })}
        />
      }
    >
      <ScrollBody>
        <Text ink="copy">{t("menuImport.intro")}</Text>
        <Section label={t("menuImport.example")}>
          <Card>
            <Row justify="space-between" align="flex-start">
              {t("menuImport.exampleColumns")
                .split("\n")
                .map((column) => (
                  <Column key={column} gap="sm" style={{ flexShrink: 1 }}>
                    {column.split("|").map((cell, index) => (
                      <Text
                        key={cell}
                        variant={index ? "meta" : "strongMeta"}
                        ink={index ? "copy" : "accent"}
                      >
                        {cell}
                      </Text>
                    ))}
                  </Column>
                ))}
            </Row>
          </Card>
        </Section>
        <Button
          variant="secondary"
          icon="document-text"
          label={t("menuImport.chooseFile")}
          onPress={chooseFile}
        />
        <Field
          kind="paragraph"
          label={t("menuImport.paste")}
          hint={t("menuImport.pasteHint")}
          value={pasted}
          onChangeText={onPaste}
        />
      </ScrollBody>
    </Screen>
  );
}
