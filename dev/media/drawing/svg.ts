export const WIDTH = 900;
export const HEIGHT = 1000;

export interface Palette {
  night: string;
  deep: string;
  main: string;
  accent: string;
  light: string;
}
export type Scene = (palette: Palette) => string[];

/** Looks random between 0 and 1, but every run draws the same picture. */
export const noise = (index: number, salt = 0) =>
  Math.abs(Math.sin(index * 12.9898 + salt * 78.233 + 1) * 43758.5453) % 1;

export const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join("");

const stops = (colours: string[]) =>
  colours
    .map(
      (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
    )
    .join("");

const idOf = (kind: string, colours: string[]) => kind + colours.join("").replaceAll("#", "");

/** An element, given as its name and attributes, filled from top to bottom. */
export const shaded = (element: string, ...colours: string[]) =>
  `<linearGradient id="${idOf("down", colours)}" x2="0" y2="1">${stops(colours)}</linearGradient>
  <${element} fill="url(#${idOf("down", colours)})"/>`;

/** The same, filled from its centre outwards. */
export const radiant = (element: string, ...colours: string[]) =>
  `<radialGradient id="${idOf("out", colours)}">${stops(colours)}</radialGradient>
  <${element} fill="url(#${idOf("out", colours)})"/>`;

/** Adds to what is behind it, as light does. */
export const lit = (blur: number, content: string, opacity = 1) =>
  `<g opacity="${opacity}" style="filter:blur(${blur}px);mix-blend-mode:screen">${content}</g>`;

export const FRAME = `rect width="${WIDTH}" height="${HEIGHT}"`;
