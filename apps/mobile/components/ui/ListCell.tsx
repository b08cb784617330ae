import { useFlashListContext } from "@shopify/flash-list";
import { View, type ViewProps } from "react-native";

/** A row's size can arrive after the list has shrunk past its place, and FlashList throws on that. */
export function ListCell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const list = useFlashListContext();
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (list?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}
