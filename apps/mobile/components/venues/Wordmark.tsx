import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import mark from "@/assets/splash-icon.png";
import { Row } from "../ui/Layout";
import { Text } from "../ui/Text";

export function Wordmark() {
  return (
    <Row>
      <Image accessibilityLabel="" source={mark} style={styles.mark} />
      <Text variant="section" allowFontScaling={false}>
        Banquette
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  mark: { width: 36, height: 36 },
});
