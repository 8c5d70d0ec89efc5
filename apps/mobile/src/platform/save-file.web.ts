import type { SavedFile } from "./save-file";

/** Long enough for any browser to have started the download. */
const KEEP_MS = 60_000;

export async function saveFile({ name, mimeType, content }: SavedFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content].flat(), { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
}
