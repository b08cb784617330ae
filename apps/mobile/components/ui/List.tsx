import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useRef, type ReactElement } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { useColumn, useEndClearance } from "@/hooks/useColumn";
import { space } from "@/lib/design/tokens";
import { ListCell } from "./ListCell";

interface Props<Item> extends Pick<FlashListProps<Item>, "getItemType"> {
  items: Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Shown while there are no items: a skeleton, an error or an empty state. */
  empty: ReactElement;
  header?: ReactElement | null;
  /** Makes a grid, with as many columns of at least this width as fit. */
  minItemWidth?: number;
}

const HALF_GAP = space.md / 2;

/** A screen's scrolling list. Only the rows in view are drawn, and they are recycled. */
export function List<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  header,
  minItemWidth,
  getItemType,
}: Props<Item>) {
  const { paddingHorizontal, ...column } = useColumn();
  const paddingBottom = useEndClearance();
  const room = Math.min(useWindowDimensions().width, column.maxWidth) - 2 * paddingHorizontal;
  const columns = minItemWidth
    ? Math.max(1, Math.floor((room + space.md) / (minItemWidth + space.md)))
    : 1;

  const list = useRef<FlashListRef<Item>>(null);
  const scrolled = useRef(0);
  // A browser gives a covered screen no size, and FlashList would draw every row to fill it.
  if (!useIsFocused() && Platform.OS === "web") return null;

  return (
    <View style={[styles.list, column]}>
      <FlashList
        ref={list}
        tabIndex={0}
        onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
          if (layoutMeasurement.height > 0) scrolled.current = contentOffset.y;
        }}
        onLoad={() =>
          scrolled.current > 0 &&
          list.current?.scrollToOffset({ offset: scrolled.current, animated: false })
        }
        data={items}
        numColumns={columns}
        keyExtractor={idOf}
        getItemType={getItemType}
        renderItem={({ item, index }) => <View style={styles.cell}>{renderItem(item, index)}</View>}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header && <View style={styles.cell}>{header}</View>}
        ListEmptyComponent={<View style={styles.cell}>{empty}</View>}
        // A row that arrives at the top must show, not push the list's start out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: paddingHorizontal - HALF_GAP,
          paddingBottom,
        }}
      />
    </View>
  );
}

const idOf = ({ id }: { id: string }) => id;

const styles = StyleSheet.create({
  list: { flex: 1 },
  cell: { flexGrow: 1, paddingHorizontal: HALF_GAP, paddingBottom: space.md },
});
