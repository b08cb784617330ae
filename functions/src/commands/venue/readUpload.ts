import { MEDIA_PATH } from "@banquette/domain/model/media";
import type { UploadState } from "@banquette/domain/setup/venue/uploadPicture";
import type { Reader } from "../../store/reader";

/** The upload behind a logo or a cover, unless the form had it already. */
export async function readUpload(
  reader: Reader,
  source: string,
  before?: unknown,
): Promise<UploadState["upload"]> {
  if (source === before || !source.startsWith(MEDIA_PATH)) return null;
  return (await reader.get("media", source.slice(MEDIA_PATH.length))) ?? "expired";
}
