import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useOnline } from "@/hooks/useApp";
import { colors, PINNED_TEXT_SCALE, space } from "@/lib/design/tokens";
import { Icon } from "./Icon";
import { Insets } from "./Insets";
import { Row } from "./Layout";
import { Text } from "./Text";

/** Surrounds the screens, and each sheet: the offline strip above, room for the keyboard below. */
export function AppFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const online = useOnline();
  const { top } = useSafeAreaInsets();
  useAnnouncement(!online && t("common.offline"));

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {!online && (
        <Row role="alert" justify="center" style={[styles.strip, { paddingTop: top + space.sm }]}>
          <Icon name="cloud-offline" size={16} color={colors.paper} />
          <Text variant="strongMeta" maxFontSizeMultiplier={PINNED_TEXT_SCALE} color={colors.paper}>
            {t("common.offline")}
          </Text>
        </Row>
      )}
      <View style={styles.fill}>
        <Insets top={online ? top : 0}>{children}</Insets>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  strip: { padding: space.sm, backgroundColor: colors.offline },
});
