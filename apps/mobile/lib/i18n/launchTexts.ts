export { allTexts as launchTexts } from "./allTexts";
