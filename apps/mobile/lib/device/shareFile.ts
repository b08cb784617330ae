import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
  encoding?: "utf8" | "base64";
}

/** Hands a file to the user: through the share sheet on a phone, as a download in a browser. */
export async function shareFile({ name, mimeType, content, encoding }: SharedFile) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}
