import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface SavedFile {
  name: string;
  mimeType: string;
  /** A large file comes in parts, so that it is never one string. */
  content: string | readonly string[];
}

/** Hands a file to the system's share sheet, which offers to save or send it. */
export async function saveFile({ name, mimeType, content }: SavedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  for (const part of [content].flat()) file.write(part, { append: true });
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
