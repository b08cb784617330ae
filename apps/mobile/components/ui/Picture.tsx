import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useApp } from "@/hooks/useApp";
import { useTheme } from "@/hooks/useTheme";
import { colors, durations } from "@/lib/design/tokens";
import { initialsOf } from "@/lib/i18n/format";
import { Fill } from "./Fill";
import { Text } from "./Text";

interface Props {
  source: string;
  /** Its initials stand in for a picture that is missing or fails to load. */
  venueName: string;
  initialsSize: number;
  style: StyleProp<ViewStyle>;
}

export function Picture({ source, venueName, initialsSize, style }: Props) {
  const { media } = useApp().services;
  const { primaryFill } = useTheme();
  const [failedSource, setFailedSource] = useState("");

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {source && source !== failedSource ? (
        <Image
          accessibilityLabel=""
          source={{ uri: media.urlFor(source) }}
          recyclingKey={source}
          transition={durations.quick}
          onError={() => setFailedSource(source)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Fill colors={primaryFill.gradient} />
          <Text
            variant="section"
            allowFontScaling={false}
            color={primaryFill.text}
            style={{ fontSize: initialsSize, lineHeight: initialsSize * 1.2 }}
          >
            {initialsOf(venueName)}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.raised,
  },
});
