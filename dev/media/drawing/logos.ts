import { repeat, shaded } from "./svg";

export const LOGO_SIZE = 256;
const TILE = `rect width="${LOGO_SIZE}" height="${LOGO_SIZE}"`;

/** Each stays inside the tile's circle, and uses no font. */
export const logos = {
  // A crescent as a clock face, just past midnight.
  "minuit-logo": `${shaded(TILE, "#A51554", "#3A0620")}
    <mask id="crescent"><circle cx="128" cy="128" r="84" fill="#fff"/><circle cx="152" cy="114" r="72"/></mask>
    ${shaded(`${TILE} mask="url(#crescent)"`, "#FFFFFF", "#FFE1EE", "#FF4FA3")}
    <path d="M144 90v38l47-27" fill="none" stroke="#FFE9F2" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="144" cy="128" r="11" fill="#FF6DB4"/>`,
  "halle-logo": `${shaded(TILE, "#1B3BE8", "#0B1780")}
    <circle cx="128" cy="104" r="42" fill="none" stroke="#C4F82A" stroke-width="30"/>
    <path d="M176.3 134.2 131 208H95l56-89z" fill="#C4F82A"/>`,
  // The sun rising in a doorway.
  "casa-logo": `${shaded(TILE, "#241A09", "#080603")}
    <g fill="none" stroke="#E9B949" stroke-linecap="round" stroke-linejoin="round">
      <path d="M66 196V112a62 62 0 0 1 124 0v84z" stroke-width="9"/>
      ${repeat(7, (i) => `<path d="M128 118V${74 + Math.abs(i - 3) ** 1.2 * 8}" stroke-width="6" transform="rotate(${(i - 3) * 23} 128 152)"/>`)}
      <path d="M88 164h80M106 179h44" stroke-width="6"/>
    </g>
    <path d="M104 154a24 24 0 0 1 48 0z" fill="#FFE7A8"/>`,
};
