import { FRAME, HEIGHT, lit, noise, radiant, repeat, shaded, WIDTH, type Palette } from "./svg";

export const glow = (x: number, y: number, radius: number, colour: string, flatten = 1) =>
  lit(
    0,
    radiant(
      `ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius * flatten}"`,
      ...["ff", "a0", "55", "24", "0a", "00"].map((alpha) => colour + alpha),
    ),
  );

/** A cone of light. At an angle of 0 it points straight down. */
export const beam = (x: number, y: number, angle: number, spread: number, colour: string) =>
  `<g transform="translate(${x} ${y}) rotate(${angle})">
    ${shaded(`path d="M-1 0h2L${spread} 1000H${-spread}z"`, colour, `${colour}70`, `${colour}28`, `${colour}00`)}
  </g>`;

export const sparkle = (x: number, y: number, size: number, colour: string) =>
  glow(x, y, size * 1.2, colour) +
  glow(x, y, size * 0.5, "#ffffff").repeat(2) +
  glow(x, y, size * 2.2, "#ffffff", 0.025).repeat(2) +
  glow(x, y, size * 0.055, "#ffffff", 32).repeat(2);

export const specks = (count: number, size: number, colour: string) =>
  repeat(
    count,
    (i) => `<circle cx="${noise(i, size) * WIDTH}" cy="${noise(i, count) * 760}"
    r="${size * (0.3 + noise(i, 3))}" fill="${colour}" opacity="${0.15 + noise(i, 4) * 0.7}"/>`,
  );

export const haze = (colour: string, opacity: number, seed = 3) =>
  `<filter id="haze${seed}" x="0" y="0" width="1" height="1">
    <feTurbulence type="fractalNoise" baseFrequency=".003 .006" numOctaves="5" seed="${seed}"/>
    <feComponentTransfer><feFuncA type="linear" slope="2.4" intercept="-1"/></feComponentTransfer>
    <feComposite in="SourceGraphic" operator="in"/>
  </filter>` +
  lit(
    0,
    shaded(`${FRAME} filter="url(#haze${seed})"`, `${colour}10`, `${colour}90`, colour, colour),
    opacity,
  );

export const GRAIN = `<filter id="grain" color-interpolation-filters="sRGB">
    <feTurbulence type="fractalNoise" baseFrequency=".7" numOctaves="2"/>
    <feColorMatrix type="saturate" values="0"/>
  </filter>
  <${FRAME} filter="url(#grain)" opacity=".45" style="mix-blend-mode:overlay"/>`;

function raisedArm(side: number, seed: number) {
  const [lift, bend] = [14 + noise(seed, 5) * 30, -8 - noise(seed, 6) * 38];
  const isOpen = noise(seed, 7) > 0.45;
  const fingers = isOpen
    ? "M-5-92l-4-17M-1-94l-1-19M3-94l2-18M6-91l5-14M-6-80l-9-11"
    : "M-4-92l-2-19M1-92v-5M5-90v-5M-6-80l-4-9";
  return `<g transform="scale(${side} 1) translate(38 62) rotate(${lift})">
    <path d="M-17 14Q-15-40-10-72H10Q17-30 14 24z"/>
    <g transform="translate(0 -70) rotate(${bend})">
      <circle r="10.5"/><path d="M-10 0Q-13-22-5.5-76h11Q12-22 10 0z"/><ellipse cy="-84" rx="9" ry="13"/>
      <path d="${fingers}" stroke="currentColor" stroke-width="4.6" stroke-linecap="round"/>
    </g>
  </g>`;
}

const HAIR = [
  `<ellipse cy="-10" rx="23" ry="20"/>`,
  `<circle cy="-9" r="31"/>`,
  `<circle cx="4" cy="-32" r="12"/>`,
  `<path d="M-23-8C-22-38 22-38 23-8Q24 20 32 46H-32Q-24 20-23-8"/>`,
  `<ellipse cy="2" rx="24" ry="7"/>`,
];

const dancer = (seed: number) => `<ellipse rx="21" ry="27"/>${HAIR[seed % HAIR.length]}
  <path d="M-12 15v16Q-14 40-36 46T-56 90L-50 420H50L56 90Q58 52 36 46T12 31V15z"/>
  ${noise(seed, 8) > 0.55 ? raisedArm(1, seed) : ""}
  ${noise(seed, 9) > 0.6 ? raisedArm(-1, seed + 50) : ""}`;

const row = (count: number, y: number, scale: number, colour: string) =>
  repeat(count, (i) => {
    const seed = i + count * 7;
    const x = ((i + 0.2 + noise(seed, 1) * 0.6) * WIDTH) / count;
    const place = `translate(${x} ${y + noise(seed, 2) * 50 * scale}) scale(${scale})`;
    return `<g fill="${colour}" color="${colour}"
      transform="${place} rotate(${noise(seed, 3) * 16 - 8})">${dancer(seed)}</g>`;
  });

/** Three rows of dancers against the light, the far ones lost in the haze. */
export const crowd = ({ night, deep, main }: Palette, y: number) => `
  <g style="filter:blur(1.6px)">${row(19, y, 0.5, deep)}</g>
  <g style="filter:drop-shadow(0 -2px 1px ${main})">${row(10, y + 60, 0.85, night)}</g>
  <g style="filter:drop-shadow(0 -3px 3px ${deep}) blur(1.5px)">${row(6, y + 170, 1.4, "#030205")}</g>
  ${shaded(`rect y="${y + 60}" width="${WIDTH}" height="${HEIGHT - y - 60}"`, "#03020500", "#030205d0", "#030205")}`;
