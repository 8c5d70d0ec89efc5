import type { DocumentPickerAsset } from "expo-document-picker";

export async function readPicked({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const response = await fetch(uri);
  URL.revokeObjectURL(uri);
  return new Uint8Array(await response.arrayBuffer());
}
