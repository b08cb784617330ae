import type { Pass } from "@banquette/domain/booking/pass";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import Svg, { G, Rect, Text } from "react-native-svg";
import { useVenueTime } from "@/hooks/useFormat";
import { useTheme } from "@/hooks/useTheme";
import { colors } from "@/lib/design/tokens";
import { QrModules } from "../booking/QrModules";

export const PICTURE_SIZE = { width: 280, height: 412 };
const BAND_HEIGHT = 96;
const QR = { size: 200, top: 128 };

/** The pass as one drawing, which can be saved as a picture. It says nothing of the guest. */
export function PassPicture({ pass, ref }: { pass: Pass; ref: Ref<Svg> }) {
  const { t } = useTranslation();
  const { booking, event, venue } = pass;
  const { gradient, text: onBand } = useTheme().primaryFill;
  const time = useVenueTime(venue);
  const table = t("plan.table", { label: booking.tableLabel });
  const people = t("bookings.people", { count: booking.partySize });

  return (
    <Svg ref={ref} {...PICTURE_SIZE} viewBox={`0 0 ${PICTURE_SIZE.width} ${PICTURE_SIZE.height}`}>
      <Rect {...PICTURE_SIZE} fill={colors.paper} />
      <Rect width={PICTURE_SIZE.width} height={BAND_HEIGHT} fill={gradient[0]} />
      {venue && <Line y={28} size={12} fill={onBand} text={venue.name} />}
      <Line y={55} size={20} fill={onBand} bold text={event?.title ?? t("bookings.untitled")} />
      {event && venue && (
        <Line
          y={77}
          size={12}
          fill={onBand}
          text={`${time.day(event.startsAt)} · ${time.hours(event)}`}
        />
      )}
      <G transform={`translate(${(PICTURE_SIZE.width - QR.size) / 2} ${QR.top})`}>
        <QrModules code={booking.entryCode} size={QR.size} />
      </G>
      <Line y={372} size={14} fill={colors.ink} bold text={`${table} · ${people}`} />
      <Line y={390} size={11} fill={colors.ink} text={booking.entryCode} />
    </Svg>
  );
}

const LINE = { width: 256, characters: 40, widthPerCharacter: 0.7 };

interface LineProps {
  text: string;
  y: number;
  size: number;
  fill: string;
  bold?: boolean;
}

/** SVG text does not wrap, so a long line shrinks, and a very long one is cut. */
function Line({ text, size, bold, ...props }: LineProps) {
  const characters = [...text];
  const shown = characters.slice(0, LINE.characters);
  return (
    <Text
      x={PICTURE_SIZE.width / 2}
      textAnchor="middle"
      // A browser draws the picture apart from the page, without the page's fonts.
      fontFamily="Helvetica, Arial, sans-serif"
      fontWeight={bold ? "bold" : "normal"}
      fontSize={Math.min(size, LINE.width / (shown.length * LINE.widthPerCharacter))}
      {...props}
    >
      {shown.join("") + (shown.length < characters.length ? "…" : "")}
    </Text>
  );
}
