import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useNotices } from "@/hooks/useNotices";
import { useTheme } from "@/hooks/useTheme";
import { radii, space } from "@/lib/design/tokens";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

export function NoticeBell() {
  const { t } = useTranslation();
  const router = useRouter();
  const { accent, accentFill } = useTheme();
  const count = useNotices().unread.length;

  return (
    <View>
      <IconButton
        icon="notifications"
        label={count > 0 ? t("notices.bell", { count }) : t("notices.title")}
        onPress={() => router.push("/notices")}
      />
      {count > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: accent.solid }]}>
          <Text variant="tab" color={accentFill.text} allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    top: -space.xs,
    right: -space.xs,
    minWidth: 20,
    height: 20,
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
