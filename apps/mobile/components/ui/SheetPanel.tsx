import { useId, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useGlide } from "@/hooks/useMotion";
import { black, colors, PINNED_TEXT_SCALE, radii, sizes, space, white } from "@/lib/design/tokens";
import { acceptTap } from "@/lib/doubleTap";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export interface SheetProps {
  title: string;
  /** Left out for a question that must be answered. */
  onClose?: () => void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SheetPanel({ title, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const backdropId = useId();
  const insets = useSafeAreaInsets();
  const floats = useWindowDimensions().width > sizes.column + space.huge;
  const translateY = useGlide(0, { from: space.huge });
  const [shownHeight, setShownHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const scrollsUnderFooter = !!footer && contentHeight > shownHeight + 1;

  return (
    <View style={[styles.stage, floats && styles.centred, { paddingTop: insets.top + space.xl }]}>
      <View
        aria-hidden
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => acceptTap(backdropId, nativeEvent) && onClose?.()}
      />
      <Animated.View
        style={[
          styles.panel,
          floats && styles.floating,
          { paddingBottom: insets.bottom + space.lg, transform: [{ translateY }] },
        ]}
      >
        <Row style={styles.inset}>
          <Column fill>
            <Text
              role="heading"
              aria-level={2}
              variant="section"
              maxFontSizeMultiplier={PINNED_TEXT_SCALE}
            >
              {title}
            </Text>
          </Column>
          {onClose && <IconButton icon="close" label={t("common.close")} onPress={onClose} />}
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) => setShownHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          style={scrollsUnderFooter && styles.ruled}
          contentContainerStyle={[styles.inset, styles.content]}
        >
          {children}
        </ScrollView>
        {!!footer && (
          <Column gap="sm" style={styles.inset}>
            {footer}
          </Column>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    justifyContent: "flex-end",
    alignItems: "center",
    backgroundColor: black(65),
    overflow: "hidden",
  },
  centred: { justifyContent: "center", paddingBottom: space.xl },
  panel: {
    width: "100%",
    flexShrink: 1,
    gap: space.lg,
    paddingTop: space.gutter,
    borderTopLeftRadius: radii.picture,
    borderTopRightRadius: radii.picture,
    borderWidth: 1,
    borderColor: white(10),
    backgroundColor: colors.ground,
  },
  floating: { maxWidth: sizes.column, borderRadius: radii.picture },
  inset: { paddingHorizontal: space.gutter },
  content: { gap: space.lg },
  ruled: { borderBottomWidth: 1, borderColor: colors.outline },
});
