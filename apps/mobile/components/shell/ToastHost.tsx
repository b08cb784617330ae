import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useApp } from "@/hooks/useApp";
import { useColumn } from "@/hooks/useColumn";
import { black, colors, radii, sizes, space } from "@/lib/design/tokens";
import { Callout } from "../ui/Callout";

export function ToastHost() {
  const toast = useStore(useApp().toast.store, (state) => state.toast);
  const { top } = useSafeAreaInsets();
  const column = useColumn();
  if (!toast) return null;
  return (
    <View style={[column, styles.host, { top: top + sizes.control + space.gutter }]}>
      <View style={styles.plate}>
        <Callout {...toast} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", alignItems: "center", pointerEvents: "none" },
  plate: {
    maxWidth: "100%",
    borderRadius: radii.field,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${black(65)}`,
  },
});
