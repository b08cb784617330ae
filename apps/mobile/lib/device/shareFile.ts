import { attempt } from "es-toolkit/util/attempt";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
  encoding?: "utf8" | "base64";
}

/** A file outlives its share sheet, since the app that it was sent to may read it later. */
const sharedFolder = () => new Directory(Paths.cache, "shared");

/** Hands a file to the user: through the share sheet on a phone, as a download in a browser. */
export async function shareFile({ name, mimeType, content, encoding }: SharedFile) {
  const folder = sharedFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}

export function clearSharedFiles() {
  // Deleting throws when nothing has been shared yet.
  attempt(() => sharedFolder().delete());
}
