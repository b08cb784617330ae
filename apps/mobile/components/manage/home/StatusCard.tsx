import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "@/hooks/useTheme";
import { Card } from "../../ui/Card";
import { Fill } from "../../ui/Fill";
import { Column, Row } from "../../ui/Layout";
import { Tag } from "../../ui/Tag";
import { Text } from "../../ui/Text";

interface Props {
  status: "hidden" | "ready" | "live";
  name: string;
  children: ReactNode;
}

export function StatusCard({ status, name, children }: Props) {
  const { t } = useTranslation();
  // The wash gathers away from the tag, which a pale colour would leave too faint to read.
  const [tinted, clear] = useTheme().wash;
  return (
    <Card>
      <Fill colors={[clear, tinted]} />
      <Row>
        {status === "live" ? (
          <Tag tone="good" icon="radio" label={t("manage.live.tag")} />
        ) : (
          <Tag icon="eye-off" label={t("manage.hidden.tag")} />
        )}
      </Row>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="section">
          {t(`manage.${status}.title`)}
        </Text>
        <Text ink="copy">{t(`manage.${status}.text`, { name })}</Text>
      </Column>
      {children}
    </Card>
  );
}
