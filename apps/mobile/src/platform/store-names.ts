// A phone cannot list what an app has stored, so "Erase this device" goes by these.

export const STORE_NAMES = [
  "library",
  "queries",
  "picks",
  "assistant",
  "import-undo",
  "outside-tracker",
  "widgets",
] as const;
export type StoreName = (typeof STORE_NAMES)[number];

export const SECRET_NAMES = ["session-1", "outside-tracker-token"] as const;
export type SecretName = (typeof SECRET_NAMES)[number];
