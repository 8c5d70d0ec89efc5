/** The one palette: Tailwind's colour classes are made from it (`bg-card`, `text-quiet`). */
export const colors = {
  page: "#000000",
  card: "#171310",
  chip: "#1e1a17",
  raised: "#2a2420",
  ink: "#ede7dd",
  quiet: "#a0978a",
  accent: "#fba952",
  "on-accent": "#090706",
  planned: "#2fb5d8",
  watching: "#f4a34b",
  completed: "#59c886",
  danger: "#f7605f",
  edge: "#ffffff0f",
  divider: "#ffffff1a",
  field: "#ffffff1f",
} as const;

export type Tone = keyof Pick<
  typeof colors,
  "ink" | "quiet" | "accent" | "on-accent" | "planned" | "watching" | "completed" | "danger"
>;
