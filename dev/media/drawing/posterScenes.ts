import { beam, crowd, glow, haze, sparkle, specks } from "./props";
import { FRAME, lit, noise, repeat, shaded, type Scene } from "./svg";

/** A printer's dot screen, where `ink` says how much of each cell is covered, from 0 to 1. */
const halftone = (pitch: number, colour: string, ink: (x: number, y: number) => number) =>
  repeat(Math.ceil(1160 / pitch), (line) =>
    repeat(Math.ceil(920 / pitch), (column) => {
      const [x, y] = [(column + (line % 2) / 2) * pitch, line * pitch * 0.87];
      const radius = (Math.min(1, ink(x, y)) * pitch) / 2;
      return radius > 0.5 ? `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>` : "";
    }),
  );

const rooftops = (y: number, scale: number, wall: string, window: string) =>
  repeat(Math.ceil(6 / scale), (house) => {
    const windows = repeat(
      12,
      (i) => `<path d="M${26 + (i % 4) * 33} ${44 + Math.floor(i / 4) * 48}v-18a7 7 0 0 1 14 0v18z"
      fill="${window}" opacity="${noise(i + y, house) > 0.7 ? 0.9 - i * 0.06 : 0.07}"/>`,
    );
    return `<g transform="translate(${house * 164 * scale - 30} ${y + noise(house, y) * 70}) scale(${scale})">
      <path fill="${wall}" d="M0 600V56L18 0 82-16 148 0 166 56V600zM20 4V-30h4v-11h6v11h5v-11h6v11h5v-11h6v11h4V4z"/>
      ${windows}</g>`;
  });

export const moon: Scene = ({ night, deep, main, accent, light }) => [
  shaded(FRAME, night, deep, main, night),
  specks(130, 1.6, light),
  glow(450, 390, 600, main),
  shaded(`circle cx="450" cy="390" r="270"`, "#ffffff", light, accent),
  `<clipPath id="moon"><circle cx="450" cy="390" r="270"/></clipPath><g clip-path="url(#moon)">
    ${halftone(13, main, (x, y) => Math.hypot(x - 340, y - 270) / 330 - 0.3 + 0.16 * Math.sin(x / 38 + Math.sin(y / 50) * 2) * Math.sin(y / 44))}</g>`,
  haze(main, 0.6, 14),
  rooftops(590, 0.6, deep, accent),
  rooftops(670, 1.1, night, accent),
];

export const ripples: Scene = ({ night, deep, main, accent }) => {
  const wave = (x: number, y: number, phase: number) =>
    0.5 +
    0.5 * Math.cos(Math.hypot(x - 450, y - 410) ** 0.85 / 7 + phase + Math.sin(x / 170 + y / 210));
  const reach = (x: number, y: number, radius: number) =>
    1.3 - Math.hypot(x - 450, y - 410) / radius;
  return [
    shaded(FRAME, night, deep, night),
    glow(450, 410, 560, main),
    halftone(20, main, (x, y) => wave(x, y, Math.PI) * reach(x, y, 560)),
    halftone(20, accent, (x, y) => wave(x, y, 0) ** 1.5 * reach(x, y, 400)),
  ];
};

export const silk: Scene = ({ night, deep, main, accent, light }) => {
  const threads = (count: number, top: number, phase: number, colour: string) =>
    repeat(count, (thread) => {
      const points = repeat(92, (i) => {
        const swell =
          130 * Math.sin(i / 17 + thread / 19 + phase) + 46 * Math.sin(i / 9 - thread / 8);
        return `${i * 10 - 5},${top + thread * 8 - i * 2.4 + swell} `;
      });
      return `<polyline points="${points}" fill="none" stroke="${colour}" stroke-width="2"
        opacity="${Math.sin((Math.PI * thread) / count) ** 1.5}"/>`;
    });
  return [
    shaded(FRAME, night, night),
    glow(480, 400, 760, deep),
    lit(22, threads(50, 330, 0.6, main).repeat(3)),
    lit(0, threads(50, 330, 0.6, accent)),
    lit(4, specks(26, 11, main), 0.6),
    lit(0, specks(90, 1.6, light)),
    sparkle(610, 270, 70, accent),
  ];
};

const frond = (x: number, y: number, angle: number, colour: string) =>
  `<g transform="translate(${x} ${y}) rotate(${angle})" fill="${colour}">${repeat(16, (i) => {
    const leaf = `d="M0 0Q36-58 104-104Q22-76-5 0"`;
    const size = 0.35 + 0.75 * Math.sin((i + 2) / 6);
    return `<g transform="translate(${i * 23} ${i * i * 0.45}) rotate(${i * 2.1}) scale(${size})">
      <path ${leaf}/><path ${leaf} transform="scale(1 -1)"/><path d="M-44-3h66v6h-66z"/></g>`;
  })}</g>`;

export const sunset: Scene = ({ night, deep, main, accent, light }) => [
  shaded(FRAME, night, deep, main, main),
  glow(450, 500, 640, main),
  lit(
    1,
    repeat(25, (i) => beam(450, 450, 60 + i * 10, 34, accent)),
    0.5,
  ),
  shaded(`circle cx="450" cy="450" r="225"`, light, accent, main),
  haze(main, 0.4, 6),
  shaded(`rect y="590" width="900" height="410"`, deep, night, night),
  glow(450, 596, 520, main, 0.2),
  repeat(230, (i) => {
    const depth = noise(i, 1) ** 1.7;
    const x = 450 + (noise(i, 2) - noise(i, 3)) * (230 + depth * 60);
    return `<ellipse cx="${x}" cy="${594 + depth * 330}" rx="${12 + noise(i, 4) * 56}" ry="${1 + depth * 3}"
      fill="${i % 4 ? accent : light}" opacity="${(1 - depth) ** 1.5}"/>`;
  }),
  frond(-70, 60, 0, night) + frond(-90, 190, 24, night),
  `<g transform="translate(900) scale(-1 1)">${frond(-50, -10, 14, night)}${frond(-130, 300, 4, night)}</g>`,
];

export const arches: Scene = (palette) => {
  const { night, deep, main, accent, light } = palette;
  const arch = (radius: number) =>
    `path d="M${450 - radius} 1000V440a${radius} ${radius} 0 0 1 ${2 * radius} 0V1000z"`;
  return [
    shaded(FRAME, night, night),
    repeat(8, (i) => {
      const radius = 620 - i * 62;
      return `<g style="filter:drop-shadow(0 0 ${8 + i * 2}px ${i > 3 ? main : deep})">
        ${shaded(`${arch(radius)} stroke="${accent}" stroke-width="4" stroke-opacity="${0.3 + i / 10}"`, night, night)}</g>
        <${arch(radius - 16)} fill="none" stroke="${accent}" opacity="${0.25 + i / 10}"
          ${i % 2 ? `stroke-width="7" stroke-linecap="round" stroke-dasharray="0 22"` : ""}/>`;
    }),
    shaded(arch(146), accent, light, main, deep),
    repeat(
      11,
      (i) =>
        `<path d="M410 440H304" transform="rotate(${i * 18} 450 440)" stroke="${night}" stroke-width="4"/>`,
    ),
    `<path d="M408 442a42 42 0 0 1 84 0z" fill="${night}"/>`,
    glow(450, 620, 480, main),
    haze(main, 0.35, 9),
    crowd(palette, 690),
  ];
};
