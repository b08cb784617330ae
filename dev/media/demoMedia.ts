import { Asset } from "expo-asset";
import type { MediaStore } from "@/lib/services";
import casaArches from "./images/casa-arches.webp";
import casaLogo from "./images/casa-logo.png";
import casaMirrorBall from "./images/casa-mirror-ball.webp";
import casaSunset from "./images/casa-sunset.webp";
import casaWaves from "./images/casa-waves.webp";
import halleBeams from "./images/halle-beams.webp";
import halleLasers from "./images/halle-lasers.webp";
import halleLogo from "./images/halle-logo.png";
import halleTunnel from "./images/halle-tunnel.webp";
import halleWaves from "./images/halle-waves.webp";
import minuitBeams from "./images/minuit-beams.webp";
import minuitCurtain from "./images/minuit-curtain.webp";
import minuitLogo from "./images/minuit-logo.png";
import minuitMirrorBall from "./images/minuit-mirror-ball.webp";
import minuitMoon from "./images/minuit-moon.webp";

const images = new Map([
  ["demo/casa-arches", casaArches],
  ["demo/casa-logo", casaLogo],
  ["demo/casa-mirror-ball", casaMirrorBall],
  ["demo/casa-sunset", casaSunset],
  ["demo/casa-waves", casaWaves],
  ["demo/halle-beams", halleBeams],
  ["demo/halle-lasers", halleLasers],
  ["demo/halle-logo", halleLogo],
  ["demo/halle-tunnel", halleTunnel],
  ["demo/halle-waves", halleWaves],
  ["demo/minuit-beams", minuitBeams],
  ["demo/minuit-curtain", minuitCurtain],
  ["demo/minuit-logo", minuitLogo],
  ["demo/minuit-mirror-ball", minuitMirrorBall],
  ["demo/minuit-moon", minuitMoon],
]);

/** Serves the demo venues' pictures from the bundle. Any other key is already an address. */
export const demoMedia: MediaStore = {
  urlFor(key) {
    const image = images.get(key);
    return image === undefined ? key : Asset.fromModule(image).uri;
  },
};
