import { getDocumentAsync } from "expo-document-picker";

import { readPicked } from "./read-picked";

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

/** Opens the system's file picker. Empty if the viewer backs out. */
export async function pickFiles(): Promise<PickedFile[]> {
  // Any type: phones label CSV and JSON files in too many ways to list.
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map((asset) => ({
    name: asset.name,
    size: asset.size ?? 0,
    read: () => readPicked(asset),
  }));
}
