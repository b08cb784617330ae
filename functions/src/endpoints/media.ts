import { FUNCTIONS_REGION } from "@banquette/domain/backend";
import { documentId } from "@banquette/domain/fields";
import { rasterTypeOf } from "@banquette/domain/model/media";
import { onRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { expireUnshown } from "../media/expireUnshown";
import { dependencies } from "../runtime";
import { Reader } from "../store/reader";

const HEADERS = {
  "Cache-Control": "public, max-age=31536000, immutable",
  "Access-Control-Allow-Origin": "*",
  // Whatever follows a picture's first bytes, no browser may treat it as a page.
  "X-Content-Type-Options": "nosniff",
  "Content-Security-Policy": "default-src 'none'; sandbox",
};

/** Serves an uploaded logo or cover at `/media/<id>`, to anyone who has its address. */
export const media = onRequest({ region: FUNCTIONS_REGION }, async ({ method, path }, response) => {
  if (method !== "GET" && method !== "HEAD") {
    response.set("Allow", "GET, HEAD").sendStatus(405);
    return;
  }
  const { data: id } = documentId.safeParse(path.split("/").at(-1));
  const picture = await new Reader(dependencies.db).get("media", id);
  // Checked again here, so that nothing else is served, however it came to be stored.
  const type = picture && rasterTypeOf(picture.base64);
  if (type) response.set(HEADERS).type(type).send(Buffer.from(picture.base64, "base64"));
  else response.sendStatus(404);
});

export const sweepMedia = onSchedule(
  { schedule: "every day 12:00", region: FUNCTIONS_REGION, memory: "1GiB", timeoutSeconds: 540 },
  () => expireUnshown(dependencies),
);
