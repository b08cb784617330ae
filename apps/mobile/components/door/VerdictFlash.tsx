import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useApp } from "@/hooks/useApp";
import { colors, space } from "@/lib/design/tokens";
import type { Verdict } from "@/lib/verdict";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { verdictLook } from "./verdictLook";

const FLASH_DURATION = 700;

/** Fills the screen for a moment, so that the door reads the verdict from the corner of an eye. */
export function VerdictFlash({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslation();
  const { clock } = useApp().services;
  const { tone, icon, text } = verdictLook(verdict, t);
  const [over, setOver] = useState(false);
  useEffect(() => clock.after(FLASH_DURATION, () => setOver(true)), [clock]);
  useAnnouncement(text);
  if (over) return null;

  return (
    <View aria-hidden style={[styles.flash, { backgroundColor: colors[tone] }]}>
      <Icon name={icon} size={96} color={colors.ink} />
      <Text variant="heading" color={colors.ink} centred>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  flash: {
    position: "absolute",
    inset: 0,
    padding: space.xl,
    gap: space.md,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
