import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDensity } from "@/hooks/useDensity";
import { useGoBack } from "@/hooks/useGoBack";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface Props {
  title?: string;
  /** Where Back leads when the screen was opened directly. */
  parent: Href;
  action?: ReactNode;
}

export function BackHeader({ title, parent, action }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack(parent);
  return (
    <Row>
      <IconButton icon="chevron-back" label={t("common.back")} onPress={goBack} />
      <Column fill>
        {!!title && (
          <Text role="heading" variant="title" centred numberOfLines={2}>
            {title}
          </Text>
        )}
      </Column>
      <Column align="flex-end" style={{ minWidth: useDensity().touch }}>
        {action}
      </Column>
    </Row>
  );
}
