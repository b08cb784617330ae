import { beam, crowd, glow, haze, sparkle, specks } from "./props";
import { FRAME, lit, noise, radiant, repeat, shaded, type Palette, type Scene } from "./svg";

/** A sphere of radius 1, tiled by latitude and lit from the upper left. */
function mirrorTiles({ night, deep, main, accent, light }: Palette) {
  const tones = [night, deep, deep, main, main, accent, light, "#fff"];
  const step = Math.PI / 26;
  const corner = (down: number, across: number) =>
    `${-Math.sin(down * step) * Math.cos(across * step)},${-Math.cos(down * step) - 0.16 * Math.sin(down * step) ** 2 * Math.sin(across * step)}`;
  return repeat(26, (down) =>
    repeat(26, (across) => {
      const shine =
        0.85 - Math.hypot(down - 10, across - 10) / 24 + (noise(down, across) - 0.5) * 0.6;
      const tone = tones[Math.max(0, Math.min(7, Math.floor(shine * 8)))];
      const corners = [
        corner(down, across),
        corner(down, across + 1),
        corner(down + 1, across + 1),
        corner(down + 1, across),
      ];
      return `<polygon points="${corners.join(" ")}" fill="${tone}" stroke="${night}" stroke-width=".008"/>`;
    }),
  );
}

export const mirrorBall =
  (x: number, y: number, radius: number): Scene =>
  (palette) => [
    shaded(FRAME, palette.night, palette.deep, palette.night),
    glow(x, y, 620, palette.main),
    lit(
      2,
      repeat(40, (i) =>
        beam(
          x,
          y,
          i * 9 + noise(i) * 8,
          8 + noise(i, 1) * 34,
          i % 3 ? palette.main : palette.light,
        ),
      ),
      0.8,
    ),
    haze(palette.main, 0.4),
    lit(1.5, specks(90, 5, palette.light)),
    `<path d="M${x} 0V${y}" stroke="${palette.night}" stroke-width="6"/>`,
    `<g transform="translate(${x} ${y}) scale(${radius})">${mirrorTiles(palette)}
    ${radiant(`circle r="1"`, "#0000", "#0000", "#0001", "#0007")}</g>`,
    sparkle(x - radius * 0.4, y - radius * 0.48, 130, palette.light),
    sparkle(x + radius * 0.72, y + radius * 0.1, 60, palette.accent),
    glow(450, 760, 700, palette.main, 0.35),
    crowd(palette, 730),
  ];

export const beams =
  (lampsY: number, aim: (offset: number) => number): Scene =>
  (palette) => [
    shaded(FRAME, palette.night, palette.deep, palette.night),
    glow(450, 600, 650, palette.main, 0.7),
    haze(palette.main, 0.6, 8),
    repeat(7, (i) => {
      const [x, angle] = [450 + (i - 3) * 118, aim(i - 3)];
      const colour = i % 2 ? palette.main : palette.accent;
      return (
        lit(4, beam(x, lampsY, angle, 105, colour)) +
        lit(3, beam(x, lampsY, angle, 26, palette.light), 0.6) +
        glow(x, lampsY, 90, colour) +
        glow(x, lampsY, 150, palette.light, 0.03) +
        lit(3, `<circle cx="${x}" cy="${lampsY}" r="13" fill="#fff"/>`)
      );
    }),
    lit(0.6, specks(120, 1.8, palette.light)),
    glow(450, 660, 560, palette.light, 0.25),
    crowd(palette, 640),
  ];

export const lasers: Scene = (palette) => {
  const fan = (x: number, y: number, from: number, sweep: number, colour: string) => {
    const rays = repeat(17, (i) => beam(x, y, from + (i * sweep) / 16, 3, colour));
    return lit(9, rays + rays) + lit(0, rays + rays) + sparkle(x, y, 70, colour);
  };
  return [
    shaded(FRAME, palette.night, palette.deep, palette.night),
    glow(450, 620, 720, palette.main, 0.6),
    haze(palette.main, 0.7, 5),
    fan(70, 520, 185, 70, palette.light),
    fan(830, 520, 105, 70, palette.light),
    fan(450, 470, 78, 204, palette.accent),
    glow(450, 470, 260, palette.accent),
    crowd(palette, 650),
  ];
};

export const tunnel: Scene = (palette) => {
  const frames = (weight: number) =>
    repeat(
      24,
      (i) => `<rect x="-600" y="-600" width="1200" height="1200" fill="none"
      transform="translate(450 400) rotate(${i * 4 - 14}) scale(${0.86 ** i})"
      stroke="${i % 4 === 3 ? palette.accent : palette.main}" stroke-width="${weight}"/>`,
    );
  return [
    radiant(FRAME, palette.deep, palette.night),
    lit(16, frames(36), 0.7),
    lit(0, frames(10)),
    haze(palette.main, 0.45, 11),
    glow(450, 400, 150, palette.light),
    glow(450, 760, 650, palette.main, 0.3),
    crowd(palette, 730),
  ];
};

export const curtain: Scene = (palette) => {
  const { night, deep, main, accent, light } = palette;
  const drape = repeat(15, (i) => {
    const [top, tie] = [400 - i * 30, 110 - i * 10];
    const fold = `path fill="none" d="M${top} -20C${top - 20} 170 ${tie + 90 - i * 6} 470 ${tie} 610Q${tie + 50} 760 ${tie + 40} 1000"`;
    return `<${fold} stroke="${night}" stroke-width="52" style="filter:blur(5px)"/>
      <${fold} stroke="${deep}" stroke-width="36" style="filter:blur(3px)"/>
      <${fold} stroke="${main}" stroke-width="${6 + noise(i) * 7}" opacity="${1 - i / 17}"
        transform="translate(8)" style="filter:blur(5px)"/>`;
  });
  const bulbs = repeat(
    28,
    (i) => `<g transform="rotate(${(i * 360) / 28} 450 450)">
    ${glow(450, 280, 34, accent)}<circle cx="450" cy="280" r="7" fill="#fff"/></g>`,
  );
  return [
    shaded(FRAME, night, deep, deep),
    glow(450, 520, 620, main),
    lit(
      1,
      repeat(28, (i) => beam(450, 450, (i * 360) / 28, 50, accent)),
      0.6,
    ),
    glow(450, 450, 260, light),
    bulbs,
    haze(accent, 0.3),
    `${drape}<g transform="translate(900) scale(-1 1)">${drape}</g>`,
    lit(1, specks(70, 2.5, accent)),
    crowd(palette, 690),
  ];
};
