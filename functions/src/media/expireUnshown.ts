import { MEDIA_PATH, UNSHOWN_PICTURE_KEPT } from "@banquette/domain/model/media";
import type { Dependencies } from "../dependencies";

/**
 * Gives an expiry to each upload that no venue or event shows, and takes it off any that one does.
 * It needs no transaction: a save that it misses is found by the next run, days before the expiry.
 */
export async function expireUnshown({ db, now }: Dependencies) {
  const select = async (collection: string, field: string) =>
    (await db.collection(collection).select(field).get()).docs;
  // An upload's whole address may have been pasted as a link.
  const uploadsIn = async (collection: string, field: string) =>
    (await select(collection, field)).map((doc) => String(doc.get(field)).split(MEDIA_PATH)[1]);

  const [pictures, logos, covers] = await Promise.all([
    select("media", "expiresAt"),
    uploadsIn("venues", "logoUrl"),
    uploadsIn("events", "coverUrl"),
  ]);
  const shown = new Set([...logos, ...covers]);

  for (const picture of pictures) {
    const isKept = !picture.get("expiresAt");
    if (isKept === shown.has(picture.id)) continue;
    await picture.ref.update({ expiresAt: isKept ? new Date(now() + UNSHOWN_PICTURE_KEPT) : null });
  }
}
