import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useApp } from "@/hooks/useApp";
import { sizes, space } from "@/lib/design/tokens";
import { Icon } from "../ui/Icon";
import { Tappable } from "../ui/Tappable";
import { Text } from "../ui/Text";

export function EntryCodeText({ code }: { code: string }) {
  const { t } = useTranslation();
  const { toast } = useApp();

  async function copy() {
    if (await setStringAsync(code)) toast.show("good", t("bookings.copied"));
  }
  return (
    <Tappable label={t("bookings.copy", { code })} onPress={copy} style={styles.code}>
      <Text variant="strongMeta" ink="copy" maxFontSizeMultiplier={1.2} style={styles.characters}>
        {code}
      </Text>
      <Icon name="copy" size={16} ink="secondary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: sizes.touch, flexDirection: "row", alignItems: "center", gap: space.sm },
  characters: { letterSpacing: 0.8 },
});
