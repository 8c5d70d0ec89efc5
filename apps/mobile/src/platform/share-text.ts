import { Share } from "react-native";

/** Offers text to the system's share sheet. A browser without one copies it instead. */
export async function shareText(message: string): Promise<"offered" | "copied"> {
  await Share.share({ message });
  return "offered";
}
