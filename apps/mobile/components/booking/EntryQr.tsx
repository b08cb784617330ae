import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg from "react-native-svg";
import { colors } from "@/lib/design/tokens";
import { QrModules } from "./QrModules";

/** A code is 25 modules wide, and a scanner needs a clear margin of 4 on each side. */
const MARGIN_SHARE = 4 / (4 + 25 + 4);

/** Always black on white, whatever the venue's colours. */
export function EntryQr({ code, size }: { code: string; size: number }) {
  const { t } = useTranslation();
  const margin = Math.ceil(size * MARGIN_SHARE);
  const side = size - 2 * margin;
  return (
    <View
      accessible
      role="img"
      aria-label={t("bookings.qr")}
      style={{ padding: margin, borderRadius: margin * 0.8, backgroundColor: colors.paper }}
    >
      <Svg width={side} height={side}>
        <QrModules code={code} size={side} />
      </Svg>
    </View>
  );
}
