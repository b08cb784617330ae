import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { colors } from "@/lib/design/tokens";

/** A code is 25 modules wide, and a scanner needs a clear margin of 4 on each side. */
const MARGIN_SHARE = 4 / (4 + 25 + 4);

/** Always black on white, whatever the venue's colours. */
export function EntryQr({ code, size }: { code: string; size: number }) {
  const { t } = useTranslation();
  const margin = Math.ceil(size * MARGIN_SHARE);
  return (
    <View
      accessible
      role="img"
      aria-label={t("bookings.qr")}
      style={{ padding: margin, borderRadius: margin * 0.8, backgroundColor: colors.paper }}
    >
      <QRCode
        value={code}
        size={size - 2 * margin}
        ecl="M"
        color={colors.ink}
        backgroundColor={colors.paper}
      />
    </View>
  );
}
