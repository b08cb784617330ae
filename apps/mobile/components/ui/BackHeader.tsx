import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDensity } from "@/hooks/useDensity";
import { useGoBack } from "@/hooks/useGoBack";
import { PINNED_TEXT_SCALE } from "@/lib/design/tokens";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

interface Props {
  title?: string;
  /** Where Back leads when the screen was opened directly. */
  parent: Href;
  /** For a step inside a screen, which Back undoes without leaving. */
  onBack?: () => void;
  action?: ReactNode;
}

export function BackHeader({ title, parent, onBack, action }: Props) {
  const { t } = useTranslation();
  const goBack = useGoBack(parent);
  return (
    <Row>
      <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack ?? goBack} />
      <Column fill>
        {!!title && (
          <Text
            role="heading"
            variant="title"
            centred
            numberOfLines={2}
            maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          >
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
