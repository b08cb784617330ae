import { MEDIA_PATH } from "@banquette/domain/model/media";
import type { MediaStore } from "./services";

/** An uploaded picture's URL is relative to the functions. A pasted one is already whole. */
export const createMediaStore = (functionsUrl: string): MediaStore => ({
  urlFor: (url) => (url.startsWith(MEDIA_PATH) ? functionsUrl + url : url),
});
