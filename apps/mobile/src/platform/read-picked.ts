import type { DocumentPickerAsset } from "expo-document-picker";
import { File } from "expo-file-system";

/** Deletes the picker's copy once it is read, since an archive may hold personal files. */
export async function readPicked({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const copy = new File(uri);
  const bytes = await copy.bytes();
  copy.delete();
  return bytes;
}
