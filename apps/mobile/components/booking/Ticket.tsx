import type { Pass } from "@banquette/domain/booking/pass";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import { colors, PINNED_TEXT_SCALE, radii, space } from "@/lib/design/tokens";
import { Fill } from "../ui/Fill";
import { Column, Row } from "../ui/Layout";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";
import { PassFacts } from "./PassFacts";

interface Props {
  pass: Pass;
  /** Above the tear line: the code, or why there is none. */
  children: ReactNode;
  actions?: ReactNode;
}

export function Ticket({ pass, children, actions }: Props) {
  const { t } = useTranslation();
  const { primaryFill } = useTheme();
  const { booking, event, venue } = pass;

  return (
    <View style={styles.ticket}>
      <Column gap="xs" style={styles.part}>
        <Fill colors={primaryFill.gradient} />
        <Row>
          <Column fill>
            <Text variant="label" color={primaryFill.text} numberOfLines={2}>
              {venue?.name}
            </Text>
          </Column>
          <Tag tone="overPicture" label={t(`bookings.status.${booking.status}`)} />
        </Row>
        <Text
          role="heading"
          aria-level={2}
          variant="section"
          color={primaryFill.text}
          numberOfLines={3}
          // Any larger, and the code is pushed off a small screen.
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
        >
          {event?.title ?? t("bookings.untitled")}
        </Text>
      </Column>
      <Column align="center" style={styles.stub}>
        {children}
      </Column>
      <Row aria-hidden style={styles.tear}>
        <View style={styles.notch} />
        <Column fill>
          <Svg height={2} width="100%">
            <Line
              x1={0}
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.muted}
              strokeWidth={1.5}
              strokeDasharray="6 6"
            />
          </Svg>
        </Column>
        <View style={styles.notch} />
      </Row>
      <Column gap="md" style={[styles.part, styles.facts]}>
        <PassFacts pass={pass} />
        {actions}
      </Column>
    </View>
  );
}

const NOTCH = 28;

const styles = StyleSheet.create({
  ticket: { borderRadius: radii.picture, backgroundColor: colors.raised, overflow: "hidden" },
  part: { paddingHorizontal: space.xl, paddingVertical: space.gutter },
  stub: { paddingTop: space.md, paddingHorizontal: space.lg },
  tear: { marginHorizontal: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radii.pill, backgroundColor: colors.ground },
  facts: { paddingTop: space.sm },
});
