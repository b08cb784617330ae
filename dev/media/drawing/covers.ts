import { beams, curtain, lasers, mirrorBall, tunnel } from "./floorScenes";
import { arches, moon, ripples, silk, sunset } from "./posterScenes";
import type { Palette } from "./svg";

const minuit: Palette = {
  night: "#12020C",
  deep: "#560A32",
  main: "#F01C7C",
  accent: "#FF8A78",
  light: "#FFD9EA",
};
const halle: Palette = {
  night: "#020414",
  deep: "#08156A",
  main: "#1F52FF",
  accent: "#C4F82A",
  light: "#8FE6FF",
};
const casa: Palette = {
  night: "#0A0603",
  deep: "#3F2408",
  main: "#C9791A",
  accent: "#F2C255",
  light: "#FFF1C9",
};

export const covers = {
  "minuit-mirror-ball": mirrorBall(450, 340, 215)(minuit),
  "minuit-beams": beams(
    140,
    (offset) => offset * 11,
  )({ ...minuit, main: "#F5123F", accent: "#FF3D7A" }),
  "minuit-curtain": curtain(minuit),
  "minuit-moon": moon(minuit),
  "halle-lasers": lasers(halle),
  "halle-tunnel": tunnel(halle),
  "halle-waves": ripples(halle),
  "halle-beams": beams(570, (offset) => 180 + offset * 9)({ ...halle, accent: "#35DDF5" }),
  "casa-sunset": sunset(casa),
  "casa-arches": arches(casa),
  "casa-mirror-ball": mirrorBall(600, 270, 310)(casa),
  "casa-waves": silk(casa),
};
