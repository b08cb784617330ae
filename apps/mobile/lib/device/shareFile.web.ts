import type { SharedFile } from "./shareFile";

export async function shareFile({ name, mimeType: type, content, encoding }: SharedFile) {
  const blob =
    encoding === "base64"
      ? await (await fetch(`data:${type};base64,${content}`)).blob()
      : new Blob([content], { type });
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

/** A download leaves no copy with the app. */
export const clearSharedFiles = () => undefined;
