import { useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ColumnWidthContext, useColumn } from "@/hooks/useColumn";
import { useTheme } from "@/hooks/useTheme";
import { colors, sizes, space } from "@/lib/design/tokens";
import { setPageTitle } from "@/lib/device/pageTitle";
import { Fill } from "./Fill";
import { Insets } from "./Insets";

interface Props {
  /** Names the browser's tab. */
  title: string;
  /** Stays above the content, clear of the status bar. Without one, content starts at the edge. */
  header?: ReactNode;
  /** Pinned under the thumb, and above the keyboard. */
  footer?: ReactNode;
  /** Uses a tablet's or a laptop's width. */
  wide?: boolean;
  children: ReactNode;
}

export function Screen({ title, header, footer, wide, children }: Props) {
  const { wash } = useTheme();
  const insets = useSafeAreaInsets();
  const width = wide ? sizes.wideColumn : sizes.column;
  const column = [useColumn(), { maxWidth: width }];
  useFocusEffect(useCallback(() => setPageTitle(title), [title]));

  return (
    <View role="main" style={styles.screen}>
      <View style={styles.wash}>
        <Fill colors={wash} direction="down" />
      </View>
      {!!header && (
        <View style={[column, styles.header, { paddingTop: insets.top + space.md }]}>{header}</View>
      )}
      <ColumnWidthContext value={width}>
        <Insets bottom={footer ? 0 : insets.bottom}>{children}</Insets>
      </ColumnWidthContext>
      {!!footer && (
        <View style={styles.footerRule}>
          <View style={[column, styles.footer, { paddingBottom: insets.bottom + space.md }]}>
            {footer}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  wash: { position: "absolute", top: 0, left: 0, right: 0, height: 340 },
  header: { gap: space.md, paddingBottom: space.md },
  footerRule: { borderTopWidth: 1, borderColor: colors.hairline },
  footer: { gap: space.sm, paddingTop: space.md },
});
